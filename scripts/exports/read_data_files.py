"""Reads DXF with ezdxf, OBJ and DAE with assimp, and CSV with Python's own reader."""

import csv
import math
import re
import subprocess
from fractions import Fraction
from pathlib import Path
from xml.etree import ElementTree

import ezdxf

MM_PER_UNIT = {"imperial": 25.4, "metric": 1}
INSUNITS = {"imperial": 1, "metric": 4}
# Half of a displayed sixteenth of an inch or millimeter.
DISPLAY_TOLERANCES = {"imperial": 0.0313, "metric": 0.501}
EXTENT_TOLERANCE_M = 0.0001


def parse_length(text):
    """Returns `12'-3 1/4"` in inches, or `3.740 m` in millimeters."""
    if text.endswith(" m"):
        return float(text[:-2]) * 1000
    feet, inches = text.rstrip('"').split("'-")
    return 12 * int(feet) + float(sum(map(Fraction, inches.split())))


def check_dxf(sample):
    units = sample["units"]
    document = ezdxf.readfile(sample["paths"]["dxf"])
    auditor = document.audit()
    assert not auditor.errors and not auditor.fixes, [
        entry.message for entry in auditor.errors + auditor.fixes
    ]
    assert document.header["$INSUNITS"] == INSUNITS[units]

    modelspace = document.modelspace()
    assert len(modelspace.query('*[layer=="0"]')) == 0, "an entity has no named layer"
    notes = [note.plain_text() for note in modelspace.query("MTEXT")]
    assert sample["name"] in notes, notes

    outline = modelspace.query('LWPOLYLINE[layer=="OUTLINE"]').first
    for point, corner in zip(outline.vertices(), sample["outlineMm"], strict=True):
        expected = (corner["x"] / MM_PER_UNIT[units], -corner["y"] / MM_PER_UNIT[units])
        assert math.dist(point, expected) < 1e-5, (point, expected)

    dimensions = modelspace.query("DIMENSION")
    assert len(dimensions) > 0
    for dimension in dimensions:
        text = dimension.get_geometry_block().query("TEXT").first.dxf.text
        measurement = dimension.get_measurement()
        assert abs(measurement - parse_length(text)) <= DISPLAY_TOLERANCES[units], (
            measurement,
            text,
        )


def check_mesh(path, expected_extents_m):
    report = subprocess.check_output(["assimp", "info", path, "--raw"], text=True, errors="replace")
    assert re.search(r"Primitive Types: +triangles\n", report), "the mesh is not triangles only"
    corners = re.findall(r"(?:Minimum|Maximum) point +\((.*)\)", report)
    extents_m = [float(value) for corner in corners for value in corner.split()]
    assert math.dist(extents_m, expected_extents_m) < EXTENT_TOLERANCE_M, (
        extents_m,
        expected_extents_m,
    )


def check_obj(sample):
    path = Path(sample["paths"]["obj"])
    check_mesh(path, sample["extentsM"])
    text = path.read_text("utf-8")
    assert text.startswith(f"# {sample['name']} ")
    (library_name,) = re.findall(r"^mtllib (\S+)$", text, re.MULTILINE)
    library = path.with_name(library_name).read_text("utf-8")
    used_materials = set(re.findall(r"^usemtl (.+)", text, re.MULTILINE))
    assert used_materials == set(re.findall(r"^newmtl (.+)", library, re.MULTILINE))


def check_dae(sample):
    check_mesh(sample["paths"]["dae"], sample["extentsM"])
    asset = ElementTree.parse(sample["paths"]["dae"]).find("{*}asset")
    assert asset.findtext("{*}title") == sample["name"]
    assert asset.find("{*}unit").get("meter") == "1"
    assert asset.findtext("{*}up_axis") == "Y_UP"


def check_csv(sample):
    for kind in ["cutList", "purchaseList"]:
        with open(sample["paths"][kind], encoding="utf-8-sig", newline="") as file:
            header, *rows = csv.reader(file)
        assert {len(row) for row in rows} == {len(header)}
        assert {row[-1].removeprefix("'") for row in rows} == {sample["name"]}
        assert not [cell for row in rows for cell in row if cell.startswith(("=", "+", "-", "@"))]


DATA_CHECKS = [check_dxf, check_obj, check_dae, check_csv]
