"""Muon for the hidden weight matrices and Adam for all other parameters."""

from typing import Any

import torch
from torch import Tensor

from separation.network import MaskNetwork

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
# Matches Adam's typical update size, so that both share one learning rate.
UPDATE_RMS = 0.2
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_ITERATION_COUNT = 5


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Moves the singular values of `matrix` towards 1 by Newton-Schulz iteration."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_ITERATION_COUNT):
        gram = matrix @ matrix.T
        polynomial = torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic)
        matrix = torch.addmm(matrix, polynomial, matrix, beta=linear)
    return matrix


class MuonWithAdam:
    """Updates a MaskNetwork. torch.optim.Muon rejects convolution kernels and needs bfloat16."""

    def __init__(self, network: MaskNetwork) -> None:
        self.matrices: list[Tensor] = []
        others: list[Tensor] = []
        for parameter in network.parameters():
            is_hidden_matrix = parameter.dim() > 1 and parameter is not network.output.weight
            (self.matrices if is_hidden_matrix else others).append(parameter)
        self.velocities = [torch.zeros_like(matrix) for matrix in self.matrices]
        self.adam = torch.optim.Adam(others, betas=(0.9, 0.99), fused=True)

    def apply_gradients(self, learning_rate: float) -> None:
        """Takes one step with the gradients of the last backward pass."""
        self.adam.param_groups[0]["lr"] = learning_rate
        self.adam.step()
        with torch.no_grad():
            for matrix, velocity in zip(self.matrices, self.velocities, strict=True):
                assert matrix.grad is not None
                velocity.mul_(MOMENTUM).add_(matrix.grad)
                nesterov = matrix.grad.add(velocity, alpha=MOMENTUM).flatten(1)
                step_size = learning_rate * UPDATE_RMS * max(nesterov.shape) ** 0.5
                matrix.mul_(1 - learning_rate * WEIGHT_DECAY)
                matrix.sub_(orthogonalize_matrix(nesterov).reshape(matrix.shape), alpha=step_size)

    def state_dict(self) -> dict[str, Any]:
        """Returns the state that a checkpoint stores."""
        return {"velocities": self.velocities, "adam": self.adam.state_dict()}

    def load_state_dict(self, state: dict[str, Any]) -> None:
        """Restores the result of state_dict."""
        self.velocities = state["velocities"]
        self.adam.load_state_dict(state["adam"])
