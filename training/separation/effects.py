"""Randomised studio effects on mid/side audio, which make dry recordings resemble produced ones."""

import numpy as np
from numpy.random import Generator
from scipy import fft, ndimage, signal

from separation.audio import SAMPLE_RATE_HZ, Audio, convert_db_to_gain, measure_rms

COMPRESSOR_WINDOW_SAMPLES = 2048
IMPULSE_RESPONSE_SAMPLES = 30000
CABINET_FILTER = signal.butter(2, (90, 4500), "bandpass", fs=SAMPLE_RATE_HZ, output="sos")


def compress_dynamics(random: Generator, audio: Audio) -> Audio:
    """Compresses above a threshold near the RMS level, at a ratio from 1:1 to 5:1."""
    power = ndimage.uniform_filter1d(np.square(audio[0]), COMPRESSOR_WINDOW_SAMPLES)
    threshold_power = (measure_rms(audio) * convert_db_to_gain(random.uniform(-12, 0))) ** 2
    gain = np.maximum(power / threshold_power, 1) ** random.uniform(-0.4, 0)
    return normalize_rms(audio * gain)


def saturate_audio(audio: Audio, drive: float) -> Audio:
    """Soft-clips `audio`, which has an RMS of 1."""
    return normalize_rms(np.tanh(audio * drive))


def distort_guitar(random: Generator, audio: Audio) -> Audio:
    """Imitates an overdriven amplifier and its cabinet."""
    clipped = saturate_audio(audio, drive=random.uniform(1, 15))
    output = np.zeros_like(audio)
    output[0] = signal.sosfilt(CABINET_FILTER, clipped[0])
    return normalize_rms(output)


def pan_audio(audio: Audio, position: float) -> Audio:
    """Moves the mid channel to `position`, from -1 (right) to 1 (left), at constant power."""
    angle = position * np.pi / 4
    return np.stack([audio[0] * float(np.cos(angle)), audio[1] + audio[0] * float(np.sin(angle))])


def delay_audio(audio: Audio, delay_sec: float) -> Audio:
    """Returns `audio` delayed, at its original length."""
    padded = np.pad(audio, ((0, 0), (int(delay_sec * SAMPLE_RATE_HZ), 0)))
    return padded[:, : audio.shape[1]]


def create_double(random: Generator, audio: Audio) -> Audio:
    """Imitates a second take by a slowly varying delay of 10 to 45 ms."""
    indices = np.arange(audio.shape[1], dtype=np.float64)
    knots = np.linspace(0, audio.shape[1], 12)
    delays_sec = random.uniform(0.012, 0.043) + random.uniform(-0.002, 0.002, len(knots))
    positions = indices - np.interp(indices, knots, delays_sec * SAMPLE_RATE_HZ)
    double = np.zeros_like(audio)
    double[0] = np.interp(positions, indices, audio[0], left=0)
    return double


def add_reverb(random: Generator, audio: Audio) -> Audio:
    """Adds the convolution of the mid channel with exponentially decaying stereo noise."""
    times_sec = np.arange(IMPULSE_RESPONSE_SAMPLES, dtype=np.float32) / SAMPLE_RATE_HZ
    decay_time_sec = random.uniform(0.25, 2.5)
    envelope = 10 ** (-3 * times_sec / decay_time_sec) * (times_sec > random.uniform(0.003, 0.06))
    response = (random.random((2, IMPULSE_RESPONSE_SAMPLES), np.float32) - 0.5) * envelope
    response[1] *= random.uniform(0.3, 1)
    fft_size = fft.next_fast_len(audio.shape[1] + IMPULSE_RESPONSE_SAMPLES, real=True)
    frequencies_hz = fft.rfftfreq(fft_size, 1 / SAMPLE_RATE_HZ).astype(np.float32)
    damping = 1 / (1 + np.square(frequencies_hz / random.uniform(3000, 12000)))
    product = fft.rfft(response, fft_size) * (fft.rfft(audio[0], fft_size) * damping)
    wet = normalize_rms(fft.irfft(product, fft_size)[:, : audio.shape[1]])
    return normalize_rms(audio) + wet * convert_db_to_gain(random.uniform(-24, -5))


def normalize_rms(audio: Audio) -> Audio:
    """Scales `audio` to an RMS of 1."""
    return audio / np.float32(measure_rms(audio))
