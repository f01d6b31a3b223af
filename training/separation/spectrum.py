"""The STFT and the pooling of its bins into bands.

A spectrum is complex and shaped (..., channel, frame, bin); channels are mid and side.
"""

import torch
from torch import Tensor

FFT_SIZE = 3072
HOP_SIZE = 1536
BIN_COUNT = FFT_SIZE // 2 + 1
# (band count, bins per band), from the lowest frequency up. The Nyquist bin is in no band.
BAND_GROUPS = ((192, 1), (32, 6), (16, 24), (16, 48))
UNPOOLED_BAND_COUNT = BAND_GROUPS[0][0]
BAND_WIDTHS = torch.tensor([width for count, width in BAND_GROUPS for _ in range(count)])
BAND_COUNT = len(BAND_WIDTHS)
WINDOW = torch.hann_window(FFT_SIZE) ** 0.75


def compute_spectrum(audio: Tensor) -> Tensor:
    """Returns the STFT of `audio` (..., sample), without padding."""
    spectrum: Tensor = torch.fft.rfft(audio.unfold(-1, FFT_SIZE, HOP_SIZE) * WINDOW)
    return spectrum


def invert_spectrum(spectrum: Tensor) -> Tensor:
    """Overlap-adds `spectrum`, dropping the first and last hop, which only one frame covers."""
    frames: Tensor = torch.fft.irfft(spectrum) * WINDOW
    window_power = WINDOW[:HOP_SIZE] ** 2 + WINDOW[HOP_SIZE:] ** 2
    hops = frames[..., :-1, HOP_SIZE:] + frames[..., 1:, :HOP_SIZE]
    return (hops / window_power).flatten(-2)


def sum_bands(values: Tensor) -> Tensor:
    """Sums the real `values` (..., bin) within each band."""
    groups = torch.split(values[..., :-1], [count * width for count, width in BAND_GROUPS], dim=-1)
    sums = [
        torch.unflatten(group, -1, shape).sum(-1)
        for group, shape in zip(groups, BAND_GROUPS, strict=True)
    ]
    return torch.cat(sums, dim=-1)


def compute_cross_power(first: Tensor, second: Tensor) -> Tensor:
    """Returns Re(first * conj(second)), summed within each band."""
    products = torch.view_as_real(first) * torch.view_as_real(second)
    return sum_bands(products[..., 0] + products[..., 1])


def expand_bands(values: Tensor) -> Tensor:
    """Gives each bin its band's value; the Nyquist bin takes that of the last band."""
    return torch.cat([values.repeat_interleave(BAND_WIDTHS, dim=-1), values[..., -1:]], dim=-1)
