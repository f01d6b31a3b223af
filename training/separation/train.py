"""Trains the mask network for a fixed duration, resuming from the checkpoint if it exists."""

import argparse
import time
from pathlib import Path
from statistics import mean

import numpy as np
import torch

from separation.batches import BatchGenerator, Mixture
from separation.checkpoint import TrainingState
from separation.corpus import Corpus
from separation.features import compute_features
from separation.loss import compute_loss

PEAK_LEARNING_RATE = 0.004
WARM_UP_STEP_COUNT = 20
DECAY_FRACTION = 0.7
MAXIMUM_GRADIENT_NORM = 2
CHECKPOINT_INTERVAL_STEPS = 100


def compute_learning_rate(step_count: int, progress: float) -> float:
    """Warms up, holds, then decays linearly to 0 as `progress` reaches 1."""
    warm_up = (step_count + 1) / WARM_UP_STEP_COUNT
    return PEAK_LEARNING_RATE * min(1, warm_up, (1 - progress) / DECAY_FRACTION)


def train_batch(state: TrainingState, batch: Mixture, learning_rate: float) -> float:
    """Takes one optimisation step and returns the loss."""
    features = compute_features(batch.compute_total_power(), batch.mid_bins)
    loss = compute_loss(state.network(features), batch)
    state.network.zero_grad()
    torch.autograd.backward(loss)
    torch.nn.utils.clip_grad_norm_(
        state.network.parameters(), MAXIMUM_GRADIENT_NORM, error_if_nonfinite=True
    )
    state.optimizer.apply_gradients(learning_rate)
    state.average.update_parameters(state.network)
    state.step_count += 1
    return loss.item()


def train_network(corpus: Corpus, checkpoint_path: Path, duration_sec: float, seed: int) -> None:
    """Trains until the total training time, earlier runs included, reaches `duration_sec`."""
    torch.manual_seed(seed)
    state = TrainingState()
    if checkpoint_path.exists():
        state.load_checkpoint(checkpoint_path)
    random = np.random.default_rng([seed, state.step_count])
    batches = BatchGenerator(corpus)
    start_sec = time.monotonic() - state.elapsed_sec
    losses = []
    while state.elapsed_sec < duration_sec:
        learning_rate = compute_learning_rate(state.step_count, state.elapsed_sec / duration_sec)
        losses.append(train_batch(state, batches.create_batch(random), learning_rate))
        state.elapsed_sec = time.monotonic() - start_sec
        if state.step_count % CHECKPOINT_INTERVAL_STEPS == 0 or state.elapsed_sec >= duration_sec:
            state.save_checkpoint(checkpoint_path)
            print(
                f"step {state.step_count}, {state.elapsed_sec / 60:.2f} min, "
                f"learning rate {learning_rate:.5f}, loss {mean(losses):.4f}",
                flush=True,
            )
            losses.clear()


def main() -> None:
    """Runs the command."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--cache-directory", type=Path, required=True)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--duration-minutes", type=float, required=True)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--thread-count", type=int, default=1)
    arguments = parser.parse_args()
    torch.set_num_threads(arguments.thread_count)
    torch.set_flush_denormal(True)
    corpus = Corpus(arguments.cache_directory)
    train_network(corpus, arguments.checkpoint, arguments.duration_minutes * 60, arguments.seed)


if __name__ == "__main__":
    main()
