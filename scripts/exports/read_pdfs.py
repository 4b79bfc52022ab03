"""Reads PDFs with poppler."""

import re
import subprocess
from collections import namedtuple
from itertools import combinations
from xml.etree import ElementTree

PDF_KINDS = ["quote", "permit", "jobSite", "cost"]
MIN_MARGIN_PT = 30
# A word's box is taller than its letters.
WORD_OVERLAP_TOLERANCE_PT = 2
INK_RESOLUTION_DPI = 100
MAX_INK_RATIO = 0.5
# The default 16 ft by 12 ft deck at 1/4" = 1'-0".
RECTANGLE_SIZE_PT = (288, 216)

Box = namedtuple("Box", ["left", "top", "right", "bottom"])


def read_output(*command):
    return subprocess.check_output(command, encoding="utf-8", errors="replace")


def remove_whitespace(text):
    return "".join(text.split())


def check_page_text(sample):
    for kind in PDF_KINDS:
        pages = read_output("pdftotext", "-raw", sample["paths"][kind], "-").split("\f")[:-1]
        assert pages, kind
        for number, page in enumerate(map(remove_whitespace, pages), start=1):
            for text in [sample["name"], *sample["footerTexts"]]:
                assert remove_whitespace(text) in page, (kind, number, text)
            assert re.search(rf"(Page|Página){number}(of|de){len(pages)}\D", page), (kind, number)


def get_box(word):
    return Box(*(float(word.get(name)) for name in ["xMin", "yMin", "xMax", "yMax"]))


def get_margin_pt(box, page):
    width_pt, height_pt = float(page.get("width")), float(page.get("height"))
    return min(box.left, box.top, width_pt - box.right, height_pt - box.bottom)


def get_overlap_pt(first, second):
    width_pt = min(first.right, second.right) - max(first.left, second.left)
    height_pt = min(first.bottom, second.bottom) - max(first.top, second.top)
    return min(width_pt, height_pt)


def check_page_words(page, page_id):
    # Emoji are left out, because poppler overestimates their height.
    words = [(word.text, get_box(word)) for word in page if re.search(r"\w", word.text)]
    for text, box in words:
        assert get_margin_pt(box, page) >= MIN_MARGIN_PT, (page_id, text)
    for (text, box), (other_text, other_box) in combinations(words, 2):
        if box.top < other_box.bottom and other_box.top < box.bottom:
            overlap_pt = get_overlap_pt(box, other_box)
            assert overlap_pt < WORD_OVERLAP_TOLERANCE_PT, (page_id, text, other_text)


def check_word_positions(sample):
    for kind in PDF_KINDS:
        xml = read_output("pdftotext", "-bbox", "-nodiag", sample["paths"][kind], "-")
        for number, page in enumerate(ElementTree.fromstring(xml).findall(".//{*}page"), start=1):
            check_page_words(page, (kind, number))


def measure_ink(path):
    """Returns the total darkness of all pages, in black pixels."""
    images = subprocess.check_output(
        ["pdftoppm", "-gray", "-thinlinemode", "shape", "-r", str(INK_RESOLUTION_DPI), path]
    )
    inked_pixels = images.translate(None, b"\xff")
    return len(inked_pixels) - sum(inked_pixels) / 255


def check_ink_saving(sample):
    paths = sample["paths"]
    for kind in PDF_KINDS:
        if f"{kind}InkSaving" in paths:
            ratio = measure_ink(paths[f"{kind}InkSaving"]) / measure_ink(paths[kind])
            assert ratio <= MAX_INK_RATIO, (kind, ratio)


def get_path_size_pt(path):
    numbers = [float(number) for number in re.findall(r"-?[\d.]+", path.get("d"))]
    scale = float(re.match(r"matrix\(([^,]+)", path.get("transform")).group(1))
    return tuple(
        round((max(values) - min(values)) * scale, 1) for values in [numbers[0::2], numbers[1::2]]
    )


def check_true_scale(sample):
    if sample["id"] != "rectangle":
        return
    deck_plan = ["-f", "2", "-l", "2", sample["paths"]["permit"], "-"]
    assert '1/4" = 1\'-0"' in read_output("pdftotext", *deck_plan)
    paths = ElementTree.fromstring(read_output("pdftocairo", "-svg", *deck_plan)).findall(
        ".//{*}path[@transform]"
    )
    sizes_pt = set(map(get_path_size_pt, paths))
    assert RECTANGLE_SIZE_PT in sizes_pt, sizes_pt


PDF_CHECKS = [check_page_text, check_word_positions, check_ink_saving, check_true_scale]
