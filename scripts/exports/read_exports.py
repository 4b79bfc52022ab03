"""Checks exported files against the manifest that checkExports.ts writes to standard input."""

import json
import sys
import traceback
from concurrent.futures import ProcessPoolExecutor
from itertools import chain

from read_data_files import DATA_CHECKS
from read_pdfs import PDF_CHECKS


def list_failures(sample):
    failures = []
    for check in DATA_CHECKS + PDF_CHECKS:
        try:
            check(sample)
        except Exception:
            failures.append(f"{sample['id']}: {check.__name__}\n{traceback.format_exc(limit=-1)}")
    return failures


def main():
    samples = json.load(sys.stdin.buffer)
    with ProcessPoolExecutor() as executor:
        failures = list(chain.from_iterable(executor.map(list_failures, samples)))
    file_count = sum(len(sample["paths"]) for sample in samples)
    for failure in failures:
        print(failure)
    print(f"{file_count} exports of {len(samples)} projects, {len(failures)} failures")
    return 1 if failures else 0


if __name__ == "__main__":
    sys.exit(main())
