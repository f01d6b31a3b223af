"""Writes a checkpoint's averaged weights for the engine, and the fixture that tests the port."""

import argparse
import json
from pathlib import Path

import numpy as np
from torch import Tensor
from torch.nn.utils.fusion import fuse_conv_bn_eval

from separation.audio import SAMPLE_RATE_HZ, Audio
from separation.checkpoint import TrainingState
from separation.inference import apply_mask, compute_mask
from separation.network import ConvolutionBlock, MaskNetwork

FIXTURE_SAMPLE_COUNT = 12000


def collect_tensors(network: MaskNetwork) -> dict[str, Tensor]:
    """Returns the parameters by name, with batch normalisation folded into the convolutions.

    Convolution kernels are reordered to (frame, band, input, output).
    """
    blocks = {
        name: module
        for name, module in network.named_modules()
        if isinstance(module, ConvolutionBlock)
    }
    tensors: dict[str, Tensor] = {
        name: parameter
        for name, parameter in network.named_parameters()
        if not name.startswith(tuple(blocks))
    }
    for name, block in blocks.items():
        fused = fuse_conv_bn_eval(block.convolution, block.normalization)
        assert fused.bias is not None
        tensors[f"{name}.kernel"] = fused.weight.permute(2, 3, 1, 0)
        tensors[f"{name}.bias"] = fused.bias
    return tensors


def write_safetensors(tensors: dict[str, Tensor], path: Path) -> None:
    """Writes the safetensors format: the header's length, a JSON header, then float32 values."""
    header = {}
    data = bytearray()
    for name, tensor in sorted(tensors.items()):
        start = len(data)
        data += tensor.detach().numpy().astype("<f4").tobytes()
        header[name] = {"dtype": "F32", "shape": tensor.shape, "data_offsets": (start, len(data))}
    encoded_header = json.dumps(header, separators=(",", ":")).encode()
    encoded_header += b" " * (-len(encoded_header) % 8)
    path.write_bytes(len(encoded_header).to_bytes(8, "little") + encoded_header + data)


def create_fixture_mixture() -> Audio:
    """Returns a centred harmonic glide over stereo noise, which excites every band."""
    times_sec = np.arange(FIXTURE_SAMPLE_COUNT) / SAMPLE_RATE_HZ
    phase = 2 * np.pi * (220 * times_sec + 60 * times_sec**2)
    glide = sum(np.sin(harmonic * phase) / harmonic for harmonic in range(1, 20))
    noise = np.random.default_rng(0).normal(0, 0.05, (2, FIXTURE_SAMPLE_COUNT))
    return (0.2 * glide + noise).astype(np.float32)


def write_fixture(network: MaskNetwork, path: Path) -> None:
    """Writes four float32 planes: the mixture's left and right, then those of its vocals."""
    mixture = create_fixture_mixture()
    vocals = apply_mask(compute_mask(network, mixture), mixture)
    np.concatenate([mixture, vocals]).astype("<f4").tofile(path)


def main() -> None:
    """Runs the command."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--engine-directory", type=Path, required=True)
    arguments = parser.parse_args()
    state = TrainingState()
    state.load_checkpoint(arguments.checkpoint)
    network = state.get_averaged_network()
    engine_directory: Path = arguments.engine_directory
    write_safetensors(
        collect_tensors(network), engine_directory / "models/vocal-separation.safetensors"
    )
    write_fixture(network, engine_directory / "tests/separation/pytorch-output.f32")


if __name__ == "__main__":
    main()
