"""Trains a network on the shards that writeDataset.mjs wrote and exports it as ONNX.

Training resumes from --model if that file exists, and overwrites it after every shard.
"""

import argparse
import time
from collections import Counter
from pathlib import Path

import numpy
import onnx
import torch
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from networks import NETWORKS, Recognizer

WARMUP_STEP_COUNT = 60


class Muon(torch.optim.Optimizer):
    """Momentum with orthogonalised updates. torch.optim.Muon rejects convolution kernels."""

    def __init__(self, parameters, weight_decay):
        super().__init__(parameters, {"lr": 0, "weight_decay": weight_decay})

    @staticmethod
    def orthogonalize_matrix(matrix):
        matrix = matrix / (matrix.norm() + 1e-7)
        for _ in range(4):
            gram = matrix @ matrix.T
            matrix = 3.4445 * matrix + (2.0315 * gram @ gram - 4.775 * gram) @ matrix
        return matrix

    @torch.no_grad()
    def step(self):
        for group in self.param_groups:
            for parameter in group["params"]:
                momentum = self.state[parameter].setdefault("momentum", torch.zeros_like(parameter))
                momentum.lerp_(parameter.grad, 0.08)
                update = self.orthogonalize_matrix(parameter.grad.lerp(momentum, 0.92).flatten(1))
                step_size = group["lr"] * 0.2 * max(update.shape) ** 0.5
                parameter.mul_(1 - group["lr"] * group["weight_decay"])
                parameter.sub_(update.view(parameter.shape), alpha=step_size)


def create_optimizers(network):
    def is_hidden_kernel(parameter):
        return parameter.ndim == 4 and min(parameter.shape[:2]) >= 16

    kernels = [parameter for parameter in network.parameters() if is_hidden_kernel(parameter)]
    others = [parameter for parameter in network.parameters() if not is_hidden_kernel(parameter)]
    return [Muon(kernels, weight_decay=0.05), torch.optim.AdamW(others, fused=True)]


def load_weights(network, model_path):
    weights = {
        tensor.name: torch.tensor(onnx.numpy_helper.to_array(tensor))
        for tensor in onnx.load(model_path).graph.initializer
    }
    network.load_state_dict(weights)


def export_weights(network, model_path):
    partial_path = model_path.with_suffix(".partial")
    # Without constant folding the file keeps every parameter by name, so training can resume.
    torch.onnx.export(
        network.eval(),
        (torch.zeros(1, *network.input_shape, dtype=torch.uint8),),
        partial_path,
        input_names=["pixels"],
        output_names=["output"],
        dynamic_axes={"pixels": dict(enumerate(network.dynamic_axes))},
        do_constant_folding=False,
        opset_version=17,
        dynamo=False,
    )
    partial_path.replace(model_path)


def read_batches(network, shard_path):
    record_type = [("pixels", "u1", network.input_shape), ("target", "<f4", network.target_shape)]
    records = numpy.memmap(shard_path, record_type, "r")
    order = numpy.random.permutation(len(records))
    for start in range(0, len(order) - network.batch_size + 1, network.batch_size):
        indices = order[start : start + network.batch_size]
        yield tuple(torch.from_numpy(records[field][indices]) for field in ("pixels", "target"))


def augment_colors(pixels):
    count = len(pixels)
    mixing = torch.eye(3) + 0.08 * torch.randn(count, 3, 3)
    mixing[: count // 4] = mixing[: count // 4, torch.randperm(3)]
    colors = pixels.float().view(count, -1, 3).bmm(mixing).clamp_(0, 255)
    curvature = torch.empty(count, 1, 1).uniform_(-0.5, 0.5)
    return colors.mul_((colors * (curvature / 255)).add_(1 - curvature)).view(pixels.shape)


def augment_geometry(pixels):
    # The limits keep every digit and point inside the crop.
    limits = torch.tensor([[0.04, 0.03, 0.03], [0.03, 0.05, 0.04]])
    transforms = torch.eye(2, 3) + limits * torch.empty(len(pixels), 2, 3).uniform_(-1, 1)
    image = pixels.permute(0, 3, 1, 2)
    grid = functional.affine_grid(transforms, image.shape, align_corners=False)
    mode = numpy.random.choice(["bilinear", "nearest"])
    return functional.grid_sample(image, grid, mode, "border", False).permute(0, 2, 3, 1)


def augment_batch(network, pixels):
    pixels = augment_colors(pixels)
    # The detector's targets are positions, so its tiles must not move.
    if isinstance(network, Recognizer) and numpy.random.random() < 0.75:
        return augment_geometry(pixels).contiguous()
    return pixels


def parse_arguments():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("--dataset", type=Path, required=True, help="directory of shards")
    parser.add_argument("--model", type=Path, required=True, help="ONNX file")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--learning-rate", type=float, default=0.003)
    parser.add_argument("--final-learning-rate", type=float, default=0.0)
    parser.add_argument("--threads", type=int, default=1)
    return parser.parse_args()


def train_network(arguments):
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    network = NETWORKS[arguments.network]().to(memory_format=torch.channels_last)
    if arguments.model.exists():
        load_weights(network, arguments.model)
    average = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(0.99), use_buffers=True)
    optimizers = create_optimizers(network)
    schedule_times = [time.monotonic(), time.monotonic() + arguments.minutes * 60]
    schedule_rates = [arguments.learning_rate, arguments.final_learning_rate]
    pass_counts = Counter()
    step_count = 0

    while time.monotonic() < schedule_times[1]:
        # The directory is listed each time because shards may be added during training.
        shard_paths = list(arguments.dataset.glob("*.bin"))
        shard_path = min(numpy.random.choice(shard_paths, 3), key=pass_counts.__getitem__)
        pass_counts[shard_path] += 1
        losses = []
        for pixels, target in read_batches(network, shard_path):
            step_count += 1
            learning_rate = float(numpy.interp(time.monotonic(), schedule_times, schedule_rates))
            loss = network.compute_loss(network(augment_batch(network, pixels)), target)
            network.zero_grad()
            loss.backward()
            torch.nn.utils.clip_grad_norm_(network.parameters(), 5, foreach=True)
            for optimizer in optimizers:
                warmup_ratio = min(1, step_count / WARMUP_STEP_COUNT)
                optimizer.param_groups[0]["lr"] = learning_rate * warmup_ratio
                optimizer.step()
            average.update_parameters(network)
            losses.append(loss.item())
        export_weights(average.module, arguments.model)
        print(
            f"{time.strftime('%X')} samples={step_count * network.batch_size}",
            f"shard={shard_path.stem} pass={pass_counts[shard_path]} loss={numpy.mean(losses):.3f}",
            flush=True,
        )


if __name__ == "__main__":
    train_network(parse_arguments())
