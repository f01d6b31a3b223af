"""Audio arrays: float32, shaped (channel, sample), at the model's sample rate."""

from pathlib import Path

import numpy as np
import soundfile
import soxr
from numpy.typing import NDArray

SAMPLE_RATE_HZ = 44100

Audio = NDArray[np.float32]


def read_audio(path: Path) -> Audio:
    """Decodes `path` and resamples it to SAMPLE_RATE_HZ."""
    samples, sample_rate_hz = soundfile.read(path, dtype="float32", always_2d=True)
    if sample_rate_hz != SAMPLE_RATE_HZ:
        samples = soxr.resample(samples, sample_rate_hz, SAMPLE_RATE_HZ)
    return np.ascontiguousarray(samples.T)


def convert_to_mid_side(audio: Audio) -> Audio:
    """Applies the orthonormal mid/side transform, its own inverse. Mono counts as centred."""
    left, right = audio[0], audio[-1]
    return np.stack([left + right, left - right]) * np.float32(0.5**0.5)


def convert_db_to_gain(level_db: float) -> float:
    """Returns the amplitude ratio of `level_db`."""
    return float(10 ** (level_db / 20))


def measure_rms(audio: Audio) -> float:
    """Returns the RMS over all channels, with a floor that makes it a safe divisor."""
    return float(np.sqrt(np.mean(np.square(audio)))) + 1e-8
