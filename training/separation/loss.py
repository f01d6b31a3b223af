"""The training loss."""

from torch import Tensor

from separation.batches import Mixture
from separation.spectrum import BAND_WIDTHS

# The magnitude term keeps quiet bands, such as sibilants, from being ignored by the RMS term.
MAGNITUDE_TERM_WEIGHTS = 2 * BAND_WIDTHS**0.25


def compute_loss(mask: Tensor, batch: Mixture) -> Tensor:
    """Scores `mask` by the complex error of the masked mixture, relative to the backing's level.

    The error, (mask - 1) * vocals + mask * backing, is expanded into band powers, so the
    gradient never passes through individual bins.
    """
    error_power = (
        (mask - 1).square() * batch.vocal_power
        + 2 * mask * (mask - 1) * batch.cross_power
        + mask.square() * batch.backing_power
    )
    error_power = error_power / batch.backing_power.mean(dim=(1, 2, 3), keepdim=True)
    error_power = error_power.clamp(min=0) + 1e-8
    rms_term = error_power.mean(dim=(1, 2, 3)).sqrt().mean()
    return rms_term + (error_power.sqrt() * MAGNITUDE_TERM_WEIGHTS).mean()
