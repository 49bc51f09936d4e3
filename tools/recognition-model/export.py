"""Makes the recognition files that are committed: python export.py OUTPUT_FOLDER [WEIGHTS_FOLDER]"""

import csv
import hashlib
import json
import sys
from pathlib import Path

import torch
from huggingface_hub import snapshot_download
from torch.nn.functional import normalize
from transformers import AutoTokenizer, SiglipTextModel

from image_encoder import WEIGHTS, Graph, image_encoder

REPOSITORY = "google/siglip2-large-patch16-256"
REVISION = "787800c8990e6f058423089178e718139608408c"
PROMPTS = [
    "{scientificName}",
    "{englishName} butterfly, {scientificName}, with {upperside}.",
    "{englishName} butterfly, {scientificName}, wings closed, {underside}.",
]

here = Path(__file__).parent
output = Path(sys.argv[1])
folder = Path(sys.argv[2] if len(sys.argv) > 2 else snapshot_download(REPOSITORY, revision=REVISION))
tokenizer = AutoTokenizer.from_pretrained(folder)
text_encoder = SiglipTextModel.from_pretrained(folder)


@torch.no_grad()
def embed(texts):
    # SigLIP 2 was trained on lower-case text padded to 64 tokens.
    tokens = tokenizer([text.lower() for text in texts], padding="max_length", max_length=64, return_tensors="pt")
    return normalize(torch.cat([text_encoder(batch).pooler_output for batch in tokens.input_ids.split(16)]))


butterflies = list(csv.DictReader((here / "butterflies.csv").read_text("utf-8").splitlines()))
something_else = (here / "something-else.txt").read_text("utf-8").splitlines()
species_vectors = normalize(sum(embed([prompt.format(**row) for row in butterflies]) for prompt in PROMPTS))
vectors = torch.cat([species_vectors, embed(something_else)])

first_byte = Graph(folder / WEIGHTS).first_byte
with (folder / WEIGHTS).open("rb") as file:
    file.seek(first_byte)
    sha256 = hashlib.file_digest(file, "sha256").hexdigest()
manifest = {
    "repository": REPOSITORY,
    "revision": REVISION,
    "weights": {"file": WEIGHTS, "firstByte": first_byte, "bytes": (folder / WEIGHTS).stat().st_size - first_byte, "sha256": sha256},
    "dimensions": vectors.shape[1],
    "species": [{"scientificName": row["scientificName"], "abundance": row["abundance"]} for row in butterflies],
}

output.mkdir(parents=True, exist_ok=True)
(output / "image-encoder.onnx").write_bytes(image_encoder(folder / WEIGHTS).SerializeToString())
vectors.numpy().astype("<f4").tofile(output / "text-vectors.f32")
(output / "model.json").write_text(json.dumps(manifest, indent=2) + "\n")
