"""Stores a road network as one file of consecutive `.npy` records, the format version first.

One file can be replaced atomically, and a running worker keeps its mapping of the old one.
"""

import os
from dataclasses import fields
from pathlib import Path
from typing import Any, BinaryIO

import numpy as np
from numpy.lib import format as npy_format
from numpy.typing import NDArray

from wattleway.routing.network import FORMAT_VERSION, RoadNetwork

FILE_NAME = "network.bin"
RECORD_ALIGNMENT_BYTES = 64
BUILD_HINT = "build it with `npm run map:build` or, in production, `python -m wattleway.map_build`"


class RoadNetworkError(Exception):
    """The stored road network is missing, incomplete or in another format."""


def save_road_network(network: RoadNetwork, directory: Path) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    arrays = [getattr(network, field.name) for field in fields(RoadNetwork)]
    with (directory / FILE_NAME).open("xb") as file:
        for array in (np.array([FORMAT_VERSION]), *arrays):
            file.write(bytes(-file.tell() % RECORD_ALIGNMENT_BYTES))
            npy_format.write_array(file, np.ascontiguousarray(array), version=(1, 0))
        file.flush()
        os.fsync(file.fileno())


def load_road_network(directory: Path) -> RoadNetwork:
    """Memory-map the network read-only, so that all workers share its pages."""
    subject = f"The road network in directory={directory}"
    try:
        with (directory / FILE_NAME).open("rb") as file:
            format_version = _map_next_array(file).item()
            if format_version != FORMAT_VERSION:
                raise RoadNetworkError(
                    f"{subject} has format_version={format_version}, and this release reads"
                    f" {FORMAT_VERSION}; {BUILD_HINT}"
                )
            return RoadNetwork(*(_map_next_array(file) for _ in fields(RoadNetwork)))
    except FileNotFoundError:
        raise RoadNetworkError(f"{subject} is missing; {BUILD_HINT}") from None
    except ValueError as error:
        raise RoadNetworkError(f"{subject} is incomplete; {BUILD_HINT}") from error


def has_road_network(directory: Path) -> bool:
    try:
        load_road_network(directory)
    except RoadNetworkError:
        return False
    return True


def _map_next_array(file: BinaryIO) -> NDArray[Any]:
    npy_format.read_magic(file)
    shape, _, dtype = npy_format.read_array_header_1_0(file)
    start = file.tell()
    array = np.memmap(file, dtype, mode="r", offset=start, shape=shape)
    end = start + array.nbytes
    file.seek(end + -end % RECORD_ALIGNMENT_BYTES)
    # Indexing a plain view is several times faster than indexing the memmap subclass.
    return np.asarray(array)
