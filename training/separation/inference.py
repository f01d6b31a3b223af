"""Separates a whole mixture in PyTorch, with the chunking of the engine's VocalSeparation.cpp."""

import math

import torch
from torch import Tensor
from torch.nn.functional import pad

from separation.audio import Audio, convert_to_mid_side
from separation.features import compute_features
from separation.network import MaskNetwork
from separation.spectrum import (
    BAND_COUNT,
    HOP_SIZE,
    UNPOOLED_BAND_COUNT,
    compute_cross_power,
    compute_spectrum,
    expand_bands,
    invert_spectrum,
)

CHUNK_FRAME_COUNT = 256
OVERLAP_FRAME_COUNT = 32
KARAOKE_ODDS_FACTOR = 3


def compute_padded_spectrum(audio: Audio) -> Tensor:
    """Returns the mid/side STFT of stereo `audio`, padded so that two frames cover each sample."""
    sample_count = audio.shape[1]
    end_padding = (math.ceil(sample_count / HOP_SIZE) + 1) * HOP_SIZE - sample_count
    return compute_spectrum(
        pad(torch.from_numpy(convert_to_mid_side(audio)), (HOP_SIZE, end_padding))
    )


def apply_mask(mask: Tensor, audio: Audio) -> Audio:
    """Returns the part of stereo `audio` that `mask` passes."""
    masked = invert_spectrum(compute_padded_spectrum(audio) * expand_bands(mask))
    return convert_to_mid_side(masked[:, : audio.shape[1]].numpy())


@torch.no_grad()
def compute_mask(network: MaskNetwork, mixture: Audio, odds_factor: float = 1) -> Tensor:
    """Returns the vocal mask (channel, frame, band), with its odds multiplied by `odds_factor`."""
    spectrum = compute_padded_spectrum(mixture)
    frame_count = spectrum.shape[1]
    fade_in = ((torch.arange(OVERLAP_FRAME_COUNT) + 0.5) / OVERLAP_FRAME_COUNT).unsqueeze(1)
    mask = torch.zeros(2, frame_count, BAND_COUNT)
    stride = CHUNK_FRAME_COUNT - OVERLAP_FRAME_COUNT
    for start in range(0, max(1, frame_count - OVERLAP_FRAME_COUNT), stride):
        end = start + CHUNK_FRAME_COUNT
        chunk = spectrum[None, :, start:end]
        features = compute_features(
            compute_cross_power(chunk, chunk), chunk[:, 0, :, :UNPOOLED_BAND_COUNT]
        )
        chunk_mask = network(features)[0]
        chunk_mask = odds_factor * chunk_mask / (1 + (odds_factor - 1) * chunk_mask)
        if start > 0:
            chunk_mask[:, :OVERLAP_FRAME_COUNT] *= fade_in
        if end < frame_count:
            chunk_mask[:, -OVERLAP_FRAME_COUNT:] *= 1 - fade_in
        mask[:, start:end] += chunk_mask
    return mask
