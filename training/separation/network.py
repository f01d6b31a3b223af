"""The mask network: a U-Net along frequency with recurrent layers along time.

Activations are shaped (batch, frame, band, channel), which is also the engine's memory order.
"""

from torch import Tensor, nn

from separation.features import FEATURE_COUNT
from separation.spectrum import BAND_COUNT

MIXER_UNIT_COUNT = 32
BOTTLENECK_BAND_COUNT = 8
BOTTLENECK_CHANNEL_COUNT = 64
# Subtracted from the logits so that an untrained network assigns most energy to the backing.
LOGIT_OFFSET = 1


class ConvolutionBlock(nn.Module):
    """Convolution over (frame, band), batch normalisation and ReLU."""

    def __init__(
        self, input_count: int, output_count: int, kernel: tuple[int, int], band_stride: int = 1
    ) -> None:
        super().__init__()
        padding = (kernel[0] // 2, kernel[1] // 2)
        self.convolution = nn.Conv2d(
            input_count, output_count, kernel, (1, band_stride), padding, bias=False
        )
        self.normalization = nn.BatchNorm2d(output_count)

    def forward(self, values: Tensor) -> Tensor:
        output: Tensor = self.normalization(self.convolution(values.permute(0, 3, 1, 2)))
        return output.relu_().permute(0, 2, 3, 1)


class Encoder(nn.Module):
    """A strided convolution, then a residual MLP across bands that relates distant harmonics."""

    def __init__(self, block: ConvolutionBlock, band_count: int) -> None:
        super().__init__()
        self.block = block
        self.mixer_input = nn.Linear(band_count, MIXER_UNIT_COUNT)
        self.mixer_output = nn.Linear(MIXER_UNIT_COUNT, band_count)

    def forward(self, values: Tensor) -> Tensor:
        values = self.block(values)
        hidden = self.mixer_input(values.transpose(2, 3).contiguous()).relu()
        mixed: Tensor = self.mixer_output(hidden)
        return values + mixed.transpose(2, 3)


class Bottleneck(nn.Module):
    """Two residual bidirectional GRUs along time: one within each band, one over all bands."""

    def __init__(self) -> None:
        super().__init__()
        frame_size = BOTTLENECK_BAND_COUNT * BOTTLENECK_CHANNEL_COUNT
        self.band_gru = nn.GRU(
            BOTTLENECK_CHANNEL_COUNT,
            BOTTLENECK_CHANNEL_COUNT // 2,
            batch_first=True,
            bidirectional=True,
        )
        self.global_input = nn.Linear(frame_size, 96)
        self.global_normalization = nn.LayerNorm(96)
        self.global_gru = nn.GRU(96, 64, batch_first=True, bidirectional=True)
        self.global_output = nn.Linear(128, frame_size)

    def forward(self, values: Tensor) -> Tensor:
        by_band, _ = self.band_gru(values.transpose(1, 2).flatten(0, 1))
        values = values + by_band.unflatten(0, (-1, BOTTLENECK_BAND_COUNT)).transpose(1, 2)
        by_frame, _ = self.global_gru(
            self.global_normalization(self.global_input(values.flatten(2)))
        )
        context: Tensor = self.global_output(by_frame)
        return values + context.reshape(values.shape)


class MaskNetwork(nn.Module):
    """Maps features to the vocal mask (batch, channel, frame, band), in [0, 1]."""

    def __init__(self) -> None:
        super().__init__()
        self.encoders = nn.ModuleList(
            [
                Encoder(ConvolutionBlock(FEATURE_COUNT, 32, (3, 7), band_stride=4), band_count=64),
                Encoder(ConvolutionBlock(32, 48, (3, 3), band_stride=2), band_count=32),
                Encoder(ConvolutionBlock(48, 64, (3, 3), band_stride=2), band_count=16),
                Encoder(ConvolutionBlock(64, 64, (3, 3), band_stride=2), band_count=8),
            ]
        )
        self.bottleneck = Bottleneck()
        # Each decoder's output is reshaped to twice the bands and half the channels.
        self.decoders = nn.ModuleList(
            [
                ConvolutionBlock(64, 128, (1, 3)),
                ConvolutionBlock(64, 96, (1, 3)),
                ConvolutionBlock(48, 64, (1, 3)),
            ]
        )
        self.head = ConvolutionBlock(32, 32, (1, 3))
        self.output = nn.Linear(32, 8)  # Four bands, each with mid and side.

    def forward(self, features: Tensor) -> Tensor:
        values, skips = features, []
        for encoder in self.encoders:
            values = encoder(values)
            skips.append(values)
        values = self.bottleneck(skips.pop())
        for decoder in self.decoders:
            skip = skips.pop()
            values = decoder(values).reshape(skip.shape) + skip
        logits: Tensor = self.output(self.head(values)) - LOGIT_OFFSET
        return logits.reshape(len(features), -1, BAND_COUNT, 2).sigmoid().permute(0, 3, 1, 2)
