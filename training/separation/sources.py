"""Builds the vocal and backing parts of a training mixture."""

from numpy.random import Generator

from separation import effects
from separation.audio import Audio, convert_db_to_gain
from separation.corpus import Corpus

# vocadito is small but has the most singers, so it has the largest share.
VOICE_SHARES = {
    "vocadito": 0.40,
    "pjs": 0.22,
    "everything-is-free": 0.16,
    "other-singing": 0.09,
    "speech": 0.13,
}
# Centres the pitch of the single-singer collections on that of the others.
VOICE_OFFSETS_SEMITONES = {"pjs": 2.0, "everything-is-free": -2.5}
MUSIC_SHARES = {"supertuxkart": 0.54, "fretsonfire": 0.27, "hyperrogue": 0.11, "singularity": 0.08}


def create_vocals(random: Generator, corpus: Corpus, sample_count: int) -> Audio:
    """Returns a lead voice with random production effects, at an RMS of 1."""
    vocals = effects.compress_dynamics(random, draw_voice(random, corpus, sample_count))
    if random.random() < 0.3:
        vocals = effects.saturate_audio(vocals, drive=random.uniform(0.1, 0.7))
    vocals = effects.pan_audio(vocals, random.normal(0, 0.06))
    if random.random() < 0.3:
        vocals = add_layer(random, vocals, effects.create_double(random, vocals), (-12, 0))
    if random.random() < 0.125:
        vocals = add_layer(random, vocals, draw_voice(random, corpus, sample_count), (-14, -3))
    if random.random() < 0.125:
        echo = effects.delay_audio(vocals, random.uniform(0.07, 0.45))
        vocals = add_layer(random, vocals, echo, (-20, -7))
    if random.random() < 0.75:
        vocals = effects.add_reverb(random, vocals)
    return effects.normalize_rms(vocals)


def create_backing(random: Generator, corpus: Corpus, sample_count: int) -> Audio:
    """Returns instrumental music with a random stereo width, at an RMS of 1."""
    backing = draw_music(random, corpus, sample_count)
    if random.random() < 0.25:
        backing += draw_music(random, corpus, sample_count) * convert_db_to_gain(
            random.uniform(-10, 0)
        )
    if random.random() < 0.4:
        guitar = corpus.draw_excerpt(random, "guitarset", sample_count, random.uniform(-4, 3))
        if random.random() < 0.3:
            guitar = effects.distort_guitar(random, guitar)
        backing = add_layer(random, backing, guitar, (-9, 6))
    backing[1] *= convert_db_to_gain(random.uniform(-8, 3))
    return effects.normalize_rms(backing)


def draw_voice(random: Generator, corpus: Corpus, sample_count: int) -> Audio:
    """Returns an excerpt of singing or speech."""
    collection = choose_collection(random, VOICE_SHARES)
    shift_semitones = random.uniform(-3, 6) + VOICE_OFFSETS_SEMITONES.get(collection, 0)
    return corpus.draw_excerpt(random, collection, sample_count, shift_semitones)


def draw_music(random: Generator, corpus: Corpus, sample_count: int) -> Audio:
    """Returns an excerpt of an instrumental track."""
    collection = choose_collection(random, MUSIC_SHARES)
    return corpus.draw_excerpt(random, collection, sample_count, random.uniform(-4, 3))


def choose_collection(random: Generator, shares: dict[str, float]) -> str:
    """Returns a key of `shares`, with its value as the probability."""
    return str(random.choice(list(shares), p=list(shares.values())))


def add_layer(random: Generator, base: Audio, layer: Audio, range_db: tuple[float, float]) -> Audio:
    """Adds `layer` to `base` at a random pan position and a level within `range_db`."""
    panned = effects.pan_audio(layer, random.uniform(-1, 1))
    return base + panned * convert_db_to_gain(random.uniform(*range_db))
