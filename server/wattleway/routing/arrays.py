"""Array types and the index arithmetic that NumPy lacks."""

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.integer]
BoolArray = NDArray[np.bool_]
RecordArray = NDArray[np.void]


def enumerate_ranges(counts: IndexArray) -> tuple[IndexArray, IndexArray]:
    """Return each item's range and its offset in that range: [2, 1] gives [0, 0, 1], [0, 1, 0]."""
    range_indices = np.repeat(np.arange(len(counts)), counts)
    range_starts = np.cumsum(counts, dtype=np.int64) - counts
    return range_indices, np.arange(len(range_indices)) - range_starts[range_indices]


def find_runs(values: NDArray[np.generic]) -> list[tuple[int, int]]:
    """Return the start and exclusive end of each run of equal values."""
    changes = (np.flatnonzero(values[1:] != values[:-1]) + 1).tolist()
    return list(zip([0, *changes], [*changes, len(values)], strict=True))


def find_true_runs(mask: BoolArray) -> list[tuple[int, int]]:
    return [(start, end) for start, end in find_runs(mask) if mask[start]]
