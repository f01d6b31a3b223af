"""The network's input. The engine's SeparationFeatures.cpp computes the same values."""

import torch
from torch import Tensor
from torch.nn.functional import pad

from separation.spectrum import BAND_COUNT, BAND_WIDTHS, UNPOOLED_BAND_COUNT

FEATURE_COUNT = 8


def compute_features(power: Tensor, mid_bins: Tensor) -> Tensor:
    """Returns the features of a mixture, shaped (batch, frame, band, feature).

    `power` is (batch, channel, frame, band). `mid_bins` is the complex mid channel of the
    unpooled bands, (batch, frame, bin).
    """
    mean_mid_power = power[:, :1].mean(dim=(2, 3), keepdim=True) + 1e-12
    mid, side = (power / (BAND_WIDTHS * mean_mid_power)).sqrt().unbind(dim=1)
    level = (mid + 0.01).log()
    magnitude_features = [
        0.6 * level + 1,
        level - level.mean(dim=1, keepdim=True),
        3 * side / (mid + side + 0.005) - 1,
        mid.sqrt(),
    ]
    return torch.stack(magnitude_features + compute_phase_features(mid_bins), dim=-1)


def compute_phase_features(bins: Tensor) -> list[Tensor]:
    """Returns the cosine and sine of the second phase difference along time and frequency.

    A steady partial has a difference near 0 along time; a voice's pitch is rarely steady.
    """
    phasor = bins * (bins.real.square() + bins.imag.square() + 1e-18).rsqrt()
    centre = (phasor * phasor).conj()
    padded = pad(phasor, (1, 1, 1, 1))
    along_time = padded[:, :-2, 1:-1] * padded[:, 2:, 1:-1] * centre
    along_frequency = padded[:, 1:-1, :-2] * padded[:, 1:-1, 2:] * centre
    parts = (along_time.real, along_time.imag, along_frequency.real, along_frequency.imag)
    return [pad(part, (0, BAND_COUNT - UNPOOLED_BAND_COUNT)) for part in parts]
