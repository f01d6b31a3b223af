"""Lists the training recordings. Every collection here is licensed for commercial use."""

from dataclasses import dataclass
from pathlib import Path

# The tracks over 30 seconds that the package's copyright file names as Creative Commons.
SUPERTUXKART_TRACKS = (
    "alien_signal",
    "bay",
    "Boom_boom_boom",
    "celtic",
    "demonhill",
    "egypt",
    "farm",
    "garden",
    "hacienda",
    "jumping_to_the_stars_remake",
    "jumping_to_the_stars_remake_fast",
    "kart_grand_prix",
    "landing_in_gran_paradiso",
    "Lava",
    "menutheme",
    "overworld",
    "race_summary",
    "ravenbridge_mansion",
    "ravenbridge_mansion_fast",
    "SkyVibe-HighFrequency",
    "Snowy",
    "subsea",
    "valley",
    "West",
    "xeon6",
)

Recording = tuple[Path, ...]
"""The audio files that sum to one recording."""


@dataclass(frozen=True)
class DataDirectories:
    """Locations of the downloaded audio."""

    vocadito: Path
    voices_and_guitar: Path
    debian_root: Path


def list_recordings(directories: DataDirectories) -> dict[str, list[Recording]]:
    """Returns the recordings of each collection, by collection name."""
    root = directories.voices_and_guitar
    share = directories.debian_root / "usr/share"
    kart_music = share / "games/supertuxkart/data/music"
    songs = find_files(share / "games/fretsonfire/data/songs", "song.ogg")
    return {
        "vocadito": find_files(directories.vocadito, "*.flac"),
        "pjs": find_files(root / "singing/pjs", "*.opus"),
        "everything-is-free": find_files(root / "singing/everything-is-free", "*.opus"),
        "other-singing": [
            recording
            for name in ("vocalset", "vocobox", "oatsu")
            for recording in find_files(root / "singing" / name, "*.opus")
        ],
        "speech": find_files(root / "speech", "*.opus"),
        "guitarset": find_files(root / "guitar", "*.opus"),
        "supertuxkart": [(kart_music / f"{name}.ogg",) for name in SUPERTUXKART_TRACKS],
        "fretsonfire": songs + [(song, song.with_name("guitar.ogg")) for (song,) in songs],
        "hyperrogue": find_files(share / "hyperrogue/music", "*.ogg"),
        "singularity": find_files(share / "games/singularity/music", "*.ogg"),
    }


def find_files(directory: Path, pattern: str) -> list[Recording]:
    """Returns one recording for each file under `directory` that matches `pattern`."""
    paths = sorted(directory.rglob(pattern))
    if not paths:
        raise FileNotFoundError(f"No file under {directory} matches {pattern}")
    return [(path,) for path in paths]
