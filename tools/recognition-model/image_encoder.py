"""SigLIP's image encoder as an ONNX graph without weights.

The weights are the tail of the publisher's safetensors file, so the graph refers to a file that holds just those bytes.
"""

import json
import struct
from pathlib import Path

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

WEIGHTS = "model.safetensors"
ENCODER_WEIGHTS = "image-encoder.weights"
HEAD_WIDTH = 64
PATCH = 16


class Graph:
    def __init__(self, weights: Path):
        with weights.open("rb") as file:
            (length,) = struct.unpack("<Q", file.read(8))
            self.header = json.loads(file.read(length))
        self.encoder_start = min(entry["data_offsets"][0] for name, entry in self.header.items() if "vision_model" in name)
        self.first_byte = 8 + length + self.encoder_start
        self.nodes, self.tensors = [], []

    def shape(self, name):
        return self.header[f"vision_model.{name}"]["shape"]

    def weight(self, name, third=None):
        """Refers to a stored tensor, or to one third of a packed query-key-value tensor."""
        entry = self.header[f"vision_model.{name}"]
        assert entry["dtype"] == "F32"
        dims, (start, end) = list(entry["shape"]), entry["data_offsets"]
        length = end - start
        if third is not None:
            dims[0], length = dims[0] // 3, length // 3
            start += third * length
        tensor = TensorProto(name=f"w{len(self.tensors)}", data_type=TensorProto.FLOAT, dims=dims)
        tensor.data_location = TensorProto.EXTERNAL
        for key, value in {"location": ENCODER_WEIGHTS, "offset": start - self.encoder_start, "length": length}.items():
            tensor.external_data.add(key=key, value=str(value))
        self.tensors.append(tensor)
        return tensor.name

    def integers(self, *values):
        self.tensors.append(numpy_helper.from_array(np.array(values, np.int64), f"c{len(self.tensors)}"))
        return self.tensors[-1].name

    def op(self, kind, *inputs, output=None, **attributes):
        output = output or f"v{len(self.nodes)}"
        self.nodes.append(helper.make_node(kind, inputs, [output], **attributes))
        return output

    def reshape(self, x, *dims):
        return self.op("Reshape", x, self.integers(*dims))

    def linear(self, x, prefix, third=None):
        # Gemm reads PyTorch's layout as stored; MatMul would need a transposed copy.
        return self.op("Gemm", x, self.weight(f"{prefix}weight", third), self.weight(f"{prefix}bias", third), transB=1)

    def norm(self, x, name):
        return self.op("LayerNormalization", x, self.weight(f"{name}.weight"), self.weight(f"{name}.bias"), epsilon=1e-6)

    def mlp(self, x, name):
        hidden = self.linear(x, f"{name}.fc1.")
        return self.linear(self.op("FastGelu", hidden, domain="com.microsoft"), f"{name}.fc2.")

    def attend(self, query, key, value, width):
        def heads(x, perm):
            return self.op("Transpose", self.reshape(x, 0, -1, HEAD_WIDTH), perm=perm)

        scores = self.op(
            "FusedMatMul", heads(query, [1, 0, 2]), heads(key, [1, 0, 2]),
            transB=1, alpha=HEAD_WIDTH**-0.5, domain="com.microsoft",
        )
        mixed = self.op("MatMul", self.op("Softmax", scores), heads(value, [1, 0, 2]))
        return self.reshape(self.op("Transpose", mixed, perm=[1, 0, 2]), -1, width)


def image_encoder(weights: Path) -> onnx.ModelProto:
    g = Graph(weights)
    patches, width = g.shape("embeddings.position_embedding.weight")
    side = round(patches**0.5)
    layers = sum(name.startswith("vision_model") and name.endswith("layer_norm1.bias") for name in g.header)

    grid = g.op(
        "Conv", "pixels", g.weight("embeddings.patch_embedding.weight"), g.weight("embeddings.patch_embedding.bias"),
        strides=[PATCH, PATCH],
    )
    positions = g.op("Transpose", g.weight("embeddings.position_embedding.weight"))
    positions = g.op("Resize", g.reshape(positions, 1, width, side, side), "", "", g.op("Shape", grid), mode="cubic")
    x = g.op("Transpose", g.reshape(g.op("Add", grid, positions), width, -1))

    for index in range(layers):
        layer = f"encoder.layers.{index}"
        normed = g.norm(x, f"{layer}.layer_norm1")
        mixed = g.attend(*(g.linear(normed, f"{layer}.self_attn.{part}_proj.") for part in "qkv"), width)
        x = g.op("Add", x, g.linear(mixed, f"{layer}.self_attn.out_proj."))
        x = g.op("Add", x, g.mlp(g.norm(x, f"{layer}.layer_norm2"), f"{layer}.mlp"))
    x = g.norm(x, "post_layernorm")

    probe = g.reshape(g.weight("head.probe"), 1, width)
    query, key, value = (g.linear(source, "head.attention.in_proj_", third) for third, source in enumerate([probe, x, x]))
    pooled = g.attend(query, key, value, width)
    # Row 0 is the whole picture; each further row is what the head makes of one patch alone.
    rows = g.linear(g.op("Concat", pooled, value, axis=0), "head.attention.out_proj.")
    rows = g.op("Add", rows, g.mlp(g.norm(rows, "head.layernorm"), "head.mlp"))
    g.op("LpNormalization", rows, output="embeddings")

    def tensor(name, dims):
        return helper.make_tensor_value_info(name, TensorProto.FLOAT, dims)

    graph = helper.make_graph(
        g.nodes, "siglip-image-encoder", [tensor("pixels", [1, 3, "height", "width"])],
        [tensor("embeddings", ["rows", width])], g.tensors,
    )
    opsets = [helper.make_opsetid("", 19), helper.make_opsetid("com.microsoft", 1)]
    return helper.make_model(graph, opset_imports=opsets, ir_version=9)
