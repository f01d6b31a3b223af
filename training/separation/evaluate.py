"""Reports a checkpoint's accuracy on songs stored as NAME.vocals.flac and NAME.backing.flac."""

import argparse
import math
from pathlib import Path
from statistics import median
from typing import NamedTuple

from separation.audio import Audio, measure_rms, read_audio
from separation.checkpoint import TrainingState
from separation.inference import KARAOKE_ODDS_FACTOR, apply_mask, compute_mask
from separation.network import MaskNetwork


class Score(NamedTuple):
    """The accuracy on one song."""

    vocals_sdr_db: float
    backing_sdr_db: float
    leakage_db: float


def measure_sdr_db(expected: Audio, actual: Audio) -> float:
    """Returns the level of `expected` over that of the error, with no rescaling or filtering."""
    return 20 * math.log10(measure_rms(expected) / measure_rms(expected - actual))


def score_song(network: MaskNetwork, vocals: Audio, backing: Audio, odds_factor: float) -> Score:
    """Separates the sum of the stems and compares the result with them."""
    mixture = vocals + backing
    mask = compute_mask(network, mixture, odds_factor)
    estimate = apply_mask(mask, mixture)
    leaked_vocals = apply_mask(1 - mask, vocals)
    return Score(
        vocals_sdr_db=measure_sdr_db(vocals, estimate),
        backing_sdr_db=measure_sdr_db(backing, mixture - estimate),
        leakage_db=20 * math.log10(measure_rms(leaked_vocals) / measure_rms(vocals)),
    )


def main() -> None:
    """Runs the command."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--stems-directory", type=Path, required=True)
    arguments = parser.parse_args()
    state = TrainingState()
    state.load_checkpoint(arguments.checkpoint)
    network = state.get_averaged_network()
    songs = [
        (read_audio(path), read_audio(path.with_name(path.name.replace(".vocals.", ".backing."))))
        for path in sorted(arguments.stems_directory.glob("*.vocals.flac"))
    ]
    print(f"{state.step_count} steps, {state.elapsed_sec / 60:.1f} minutes, {len(songs)} songs")
    for mask_name, odds_factor in (("normal", 1), ("karaoke", KARAOKE_ODDS_FACTOR)):
        scores = [score_song(network, vocals, backing, odds_factor) for vocals, backing in songs]
        for name, values in zip(Score._fields, zip(*scores, strict=True), strict=True):
            extremes = f"{min(values):.1f} to {max(values):.1f}"
            print(f"{mask_name} {name}: median {median(values):.2f}, range {extremes}")


if __name__ == "__main__":
    main()
