"""Draws random, pitch-shifted excerpts from the cache that prepare.py writes."""

from pathlib import Path

import numpy as np
import soxr
from numpy.random import Generator

from separation.audio import SAMPLE_RATE_HZ, Audio, measure_rms

# -46 dB relative to the recording's peak. A quieter excerpt is a pause, and is drawn again.
MINIMUM_EXCERPT_RMS = 0.005 * np.iinfo(np.int16).max
RESAMPLER_MARGIN_SAMPLES = 8


class Corpus:
    """The memory-mapped training recordings."""

    def __init__(self, cache_directory: Path) -> None:
        self.recordings_by_collection = {
            directory.name: [
                np.load(path, mmap_mode="r") for path in sorted(directory.glob("*.npy"))
            ]
            for directory in cache_directory.iterdir()
        }

    def draw_excerpt(
        self, random: Generator, collection: str, sample_count: int, shift_semitones: float
    ) -> Audio:
        """Returns mid/side audio with an RMS of 1, resampled to shift it by `shift_semitones`."""
        speed = 2 ** (shift_semitones / 12)
        source_count = int(sample_count * speed) + RESAMPLER_MARGIN_SAMPLES
        excerpt = self.draw_samples(random, collection, source_count)
        while measure_rms(excerpt) < MINIMUM_EXCERPT_RMS:
            excerpt = self.draw_samples(random, collection, source_count)
        shifted = np.zeros((2, sample_count), np.float32)
        for channel, samples in enumerate(excerpt):
            if samples.any():
                resampled = soxr.resample(samples, SAMPLE_RATE_HZ * speed, SAMPLE_RATE_HZ, "MQ")
                shifted[channel] = resampled[:sample_count]
        return shifted / np.float32(measure_rms(shifted))

    def draw_samples(self, random: Generator, collection: str, sample_count: int) -> Audio:
        """Returns consecutive samples of one recording, zero-padded if it is too short."""
        recordings = self.recordings_by_collection[collection]
        recording = recordings[random.integers(len(recordings))]
        start = random.integers(max(1, recording.shape[1] - sample_count))
        source = recording[:, start : start + sample_count]
        samples = np.zeros((2, sample_count), np.float32)
        samples[:, : source.shape[1]] = source
        return samples
