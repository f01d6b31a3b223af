"""The state of a training run and its file."""

from pathlib import Path

import torch
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from separation.network import MaskNetwork
from separation.optimizer import MuonWithAdam

WEIGHT_AVERAGE_DECAY = 0.998


class TrainingState:
    """Everything that training needs in order to resume."""

    def __init__(self) -> None:
        self.network = MaskNetwork()
        self.optimizer = MuonWithAdam(self.network)
        self.average = AveragedModel(
            self.network, multi_avg_fn=get_ema_multi_avg_fn(WEIGHT_AVERAGE_DECAY), use_buffers=True
        )
        self.step_count = 0
        self.elapsed_sec = 0.0

    def save_checkpoint(self, path: Path) -> None:
        """Replaces `path` atomically, so that an interrupted run keeps its last checkpoint."""
        checkpoint = {
            "network": self.network.state_dict(),
            "optimizer": self.optimizer.state_dict(),
            "average": self.average.state_dict(),
            "step_count": self.step_count,
            "elapsed_sec": self.elapsed_sec,
        }
        temporary_path = path.with_suffix(".tmp")
        torch.save(checkpoint, temporary_path)
        temporary_path.replace(path)

    def load_checkpoint(self, path: Path) -> None:
        """Restores the state that save_checkpoint wrote."""
        checkpoint = torch.load(path)
        self.network.load_state_dict(checkpoint["network"])
        self.optimizer.load_state_dict(checkpoint["optimizer"])
        self.average.load_state_dict(checkpoint["average"])
        self.step_count = checkpoint["step_count"]
        self.elapsed_sec = checkpoint["elapsed_sec"]

    def get_averaged_network(self) -> MaskNetwork:
        """Returns the network with the averaged weights, in inference mode."""
        assert isinstance(self.average.module, MaskNetwork)
        return self.average.module.eval()
