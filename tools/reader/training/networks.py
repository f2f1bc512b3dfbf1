"""The two networks. Both take RGB values from 0 to 255 as [batch, height, width, 3].

Their tensor layouts are described in server/src/reading/engine/modelFormat.js.
"""

import torch
from torch import nn
from torch.nn import functional


def create_convolution(input_count, output_count, kernel=(3, 3), stride=1, dilation=(1, 1)):
    padding = tuple((size - 1) // 2 * step for size, step in zip(kernel, dilation, strict=True))
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, kernel, stride, padding, dilation, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


class Recognizer(nn.Module):
    """Maps the crop of a row to CTC log probabilities, as [batch, step, class]."""

    input_shape = (40, 128, 3)
    target_shape = (10,)
    dynamic_axes = ("batch",)
    batch_size = 48
    class_count = 14

    def __init__(self):
        super().__init__()
        self.features = nn.Sequential(
            create_convolution(3, 24, (4, 4), 2),
            create_convolution(24, 24),
            create_convolution(24, 48, stride=2),
            create_convolution(48, 48),
            create_convolution(48, 64, stride=(2, 1)),
            create_convolution(64, 64),
        )
        self.columns = create_convolution(64 * 5, 128, (1, 1))
        self.sequence = nn.ModuleList(create_convolution(128, 128, (1, 3)) for _ in range(4))
        self.summary = nn.Conv2d(128, 128, 1)
        self.classifier = nn.Conv2d(128, self.class_count, 1)

    def forward(self, pixels):
        image = pixels.float().permute(0, 3, 1, 2)
        image = image - functional.avg_pool2d(image, self.input_shape[:2])
        image = image / ((image * image).mean((1, 2, 3), keepdim=True).sqrt() + 2)
        columns = self.features(image).flatten(1, 2).unsqueeze(2)
        steps = self.columns(columns.contiguous(memory_format=torch.channels_last))
        for index, layer in enumerate(self.sequence):
            steps = steps + layer(steps)
            if index == 1:
                # Whether a point or a segment is lit depends on the rest of the row.
                steps = steps + self.summary(steps.amax(3, keepdim=True))
        return self.classifier(steps).squeeze(2).transpose(1, 2).log_softmax(2)

    @staticmethod
    def compute_loss(output, target):
        labels = target.long()
        step_counts = torch.full((len(output),), output.shape[1])
        label_lengths = (labels > 0).sum(1)
        return functional.ctc_loss(
            output.transpose(0, 1), labels, step_counts, label_lengths, reduction="none"
        ).mean()


class Detector(nn.Module):
    """Maps an image to a row score and a row geometry per cell, as [batch, 6, row, column]."""

    input_shape = (96, 160, 3)
    target_shape = (6, 12, 20)
    dynamic_axes = ("batch", "height", "width")
    batch_size = 24

    def __init__(self):
        super().__init__()
        self.fine = nn.Sequential(
            create_convolution(3, 16, (4, 4), 2),
            create_convolution(16, 24, stride=2),
            create_convolution(24, 24),
            create_convolution(24, 48, stride=2),
            create_convolution(48, 48),
        )
        self.coarse = create_convolution(48, 64, stride=2)
        self.context = nn.ModuleList(
            create_convolution(64, 64, kernel) for kernel in [(3, 3), (1, 7), (1, 7)]
        )
        self.lateral = create_convolution(64, 48, (1, 1))
        self.head = nn.Sequential(create_convolution(48, 48), nn.Conv2d(48, 6, 1))

    @staticmethod
    def compute_local_mean(image):
        blocks = functional.avg_pool2d(image, 8)
        blocks = functional.avg_pool2d(blocks, 5, 1, 2, count_include_pad=False)
        return functional.interpolate(blocks, scale_factor=8, mode="bilinear")

    def forward(self, pixels):
        image = pixels.float().permute(0, 3, 1, 2)
        image = image - self.compute_local_mean(image)
        image = image / (self.compute_local_mean(image.abs().mean(1, keepdim=True)) + 4)
        fine = self.fine(image.contiguous(memory_format=torch.channels_last))
        coarse = self.coarse(fine)
        for layer in self.context:
            coarse = coarse + layer(coarse)
        return self.head(fine + functional.interpolate(self.lateral(coarse), scale_factor=2))

    @staticmethod
    def compute_loss(output, target):
        is_row = target[:, 0] == 1
        # Each tile's rows weigh about the same, however many cells they cover.
        cell_counts = is_row.sum((1, 2), keepdim=True).clamp(min=1)
        row_weights = is_row * (10 / cell_counts).sqrt()
        score_loss = functional.binary_cross_entropy_with_logits(
            output[:, 0], is_row.float(), row_weights + (target[:, 0] == 0), reduction="sum"
        )
        errors = functional.smooth_l1_loss(output, target, reduction="none", beta=0.03)
        _, left, right, across, height, angle = errors.unbind(1)
        geometry = (0.6 * (left + right) + 2 * across) / target[:, 4].exp() + 2 * height + 3 * angle
        return (score_loss + (geometry * row_weights).sum()) / (10 * len(output))


NETWORKS = {"detector": Detector, "recognizer": Recognizer}
