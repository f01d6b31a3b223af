"""Decodes the training audio once, into arrays that training memory-maps."""

import argparse
from pathlib import Path

import numpy as np

from separation.audio import Audio, convert_to_mid_side, read_audio
from separation.catalog import DataDirectories, Recording, list_recordings


def decode_recording(recording: Recording) -> Audio:
    """Returns the mid/side sum of the recording's files, cut to the shortest."""
    stems = [convert_to_mid_side(read_audio(path)) for path in recording]
    sample_count = min(stem.shape[1] for stem in stems)
    total: Audio = np.sum([stem[:, :sample_count] for stem in stems], axis=0)
    return total


def write_cache(directories: DataDirectories, cache_directory: Path) -> None:
    """Writes each recording, peak-normalised, as <collection>/<index>.npy in int16."""
    for name, recordings in list_recordings(directories).items():
        (cache_directory / name).mkdir(parents=True, exist_ok=True)
        for index, recording in enumerate(recordings):
            audio = decode_recording(recording)
            audio *= np.iinfo(np.int16).max / np.abs(audio).max()
            np.save(cache_directory / name / f"{index:03}.npy", audio.astype(np.int16))
        print(f"{name}: {len(recordings)} recordings", flush=True)


def main() -> None:
    """Runs the command."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--vocadito-directory", type=Path, required=True)
    parser.add_argument("--voices-and-guitar-directory", type=Path, required=True)
    parser.add_argument("--debian-root-directory", type=Path, required=True)
    parser.add_argument("--cache-directory", type=Path, required=True)
    arguments = parser.parse_args()
    directories = DataDirectories(
        vocadito=arguments.vocadito_directory,
        voices_and_guitar=arguments.voices_and_guitar_directory,
        debian_root=arguments.debian_root_directory,
    )
    write_cache(directories, arguments.cache_directory)


if __name__ == "__main__":
    main()
