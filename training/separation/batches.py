"""Equalises and balances vocals and backing into training batches.

Gains are constant within a band, so mixing works on band powers and not on full spectra.
"""

from collections import deque
from collections.abc import Callable
from typing import NamedTuple

import numpy as np
import torch
from numpy.random import Generator
from numpy.typing import ArrayLike
from torch import Tensor

from separation.audio import SAMPLE_RATE_HZ, Audio, convert_db_to_gain
from separation.corpus import Corpus
from separation.sources import create_backing, create_vocals
from separation.spectrum import (
    BAND_COUNT,
    BAND_WIDTHS,
    FFT_SIZE,
    HOP_SIZE,
    UNPOOLED_BAND_COUNT,
    compute_cross_power,
    compute_spectrum,
)

BATCH_SIZE = 6
FRAME_COUNT = 64
# Effects cost far more than mixing, so each batch creates a few sources and reuses the rest.
NEW_SOURCE_COUNT = 2
POOL_SIZE = 300

BAND_CENTRES_HZ = (BAND_WIDTHS.cumsum(0) - BAND_WIDTHS / 2).numpy() * SAMPLE_RATE_HZ / FFT_SIZE
EQUALIZER_CENTRES_HZ = 40 * 2 ** np.arange(10)
EQUALIZER_DEVIATION_DB = 3.5
# Produced vocals have less bass and more treble than raw recordings. One gain per octave.
VOCAL_BRIGHTENING_DB = np.array([-10, -6, -3, -1, 0, 1, 3, 4, 5, 4])


class Source(NamedTuple):
    """Vocals or backing before mixing."""

    spectrum: Tensor
    power: Tensor


class Mixture(NamedTuple):
    """One example, or a batch of them. Powers are (..., channel, frame, band)."""

    vocal_power: Tensor
    backing_power: Tensor
    cross_power: Tensor
    mid_bins: Tensor

    def compute_total_power(self) -> Tensor:
        """Returns the power of vocals plus backing."""
        return (self.vocal_power + self.backing_power + 2 * self.cross_power).clamp(min=0)


class SourcePool:
    """The most recently created sources of one kind."""

    def __init__(
        self, corpus: Corpus, create_audio: Callable[[Generator, Corpus, int], Audio]
    ) -> None:
        self.corpus = corpus
        self.create_audio = create_audio
        self.sources: deque[Source] = deque(maxlen=POOL_SIZE)

    def draw_sources(self, random: Generator) -> list[Source]:
        """Returns BATCH_SIZE sources in random order, NEW_SOURCE_COUNT of them new."""
        for _ in range(NEW_SOURCE_COUNT):
            audio = self.create_audio(random, self.corpus, (FRAME_COUNT + 1) * HOP_SIZE)
            spectrum = compute_spectrum(torch.from_numpy(audio))
            self.sources.appendleft(Source(spectrum, compute_cross_power(spectrum, spectrum)))
        reused = random.integers(len(self.sources), size=BATCH_SIZE - NEW_SOURCE_COUNT)
        indices = random.permutation([*range(NEW_SOURCE_COUNT), *reused])
        return [self.sources[index] for index in indices]


class BatchGenerator:
    """An endless supply of training mixtures."""

    def __init__(self, corpus: Corpus) -> None:
        self.vocal_pool = SourcePool(corpus, create_vocals)
        self.backing_pool = SourcePool(corpus, create_backing)

    def create_batch(self, random: Generator) -> Mixture:
        """Returns BATCH_SIZE mixtures, stacked."""
        pairs = zip(
            self.vocal_pool.draw_sources(random),
            self.backing_pool.draw_sources(random),
            strict=True,
        )
        mixtures = [mix_sources(random, vocals, backing) for vocals, backing in pairs]
        return Mixture(*(torch.stack(field) for field in zip(*mixtures, strict=True)))


def mix_sources(random: Generator, vocals: Source, backing: Source) -> Mixture:
    """Mixes with random equalisation and a random vocal level."""
    master_gains = draw_master_gains(random)
    brightening_db = VOCAL_BRIGHTENING_DB * random.uniform(0, 1.6)
    vocal_gains = normalize_gains(
        master_gains * draw_equalizer_gains(random, brightening_db), vocals
    )
    vocal_gains *= 0 if random.random() < 0.05 else convert_db_to_gain(random.uniform(-9, 3))
    backing_gains = normalize_gains(master_gains * draw_equalizer_gains(random), backing)
    unpooled_mid = np.s_[0, :, :UNPOOLED_BAND_COUNT]
    return Mixture(
        vocal_power=vocals.power * vocal_gains.square(),
        backing_power=backing.power * backing_gains.square(),
        cross_power=compute_cross_power(vocals.spectrum, backing.spectrum)
        * (vocal_gains * backing_gains),
        mid_bins=vocals.spectrum[unpooled_mid] * vocal_gains[unpooled_mid]
        + backing.spectrum[unpooled_mid] * backing_gains[unpooled_mid],
    )


def draw_master_gains(random: Generator) -> Tensor:
    """Returns gains (channel, 1, band) that imitate mono sources and a codec's low-pass filter."""
    gains = torch.ones(2, 1, BAND_COUNT)
    if random.random() < 0.12:
        gains[1] = 0
    if random.random() < 0.4:
        gains[..., np.searchsorted(BAND_CENTRES_HZ, random.uniform(11000, 20000)) :] *= 1e-3
    return gains


def draw_equalizer_gains(random: Generator, mean_db: ArrayLike = 0) -> Tensor:
    """Returns a smooth random frequency response (band) around `mean_db`."""
    deviations_db = random.normal(0, EQUALIZER_DEVIATION_DB, len(EQUALIZER_CENTRES_HZ))
    octave_gains_db = deviations_db + np.asarray(mean_db)
    gains_db = np.interp(np.log(BAND_CENTRES_HZ), np.log(EQUALIZER_CENTRES_HZ), octave_gains_db)
    return torch.tensor(10 ** (gains_db / 20), dtype=torch.float32)


def normalize_gains(gains: Tensor, source: Source) -> Tensor:
    """Scales `gains` so that they give `source` a mean band power of 1."""
    return gains * ((source.power * gains.square()).mean() + 1e-12).rsqrt()
