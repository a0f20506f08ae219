"""Runs a server entry point as a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2

from wattleway.core.settings import SERVER_DIRECTORY

START_TIMEOUT_SECONDS = 180


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def create_http_client(port: int) -> httpx2.Client:
    return httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False)


def wait_until_healthy(process: subprocess.Popen[bytes], port: int, log_path: Path) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    with create_http_client(port) as client:
        while process.poll() is None and time.monotonic() < deadline:
            with suppress(httpx2.TransportError):
                if client.get("/health").is_success:
                    return
            time.sleep(0.1)
    raise RuntimeError(f"The server on port={port} did not start:\n{log_path.read_text()}")


@contextmanager
def run_server_process(
    module_arguments: list[str], *, port: int, environment: dict[str, str], log_path: Path
) -> Iterator[None]:
    """Run `python -m` with `module_arguments`, and enter the context once `port` is healthy."""
    with (
        log_path.open("wb") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", *module_arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            wait_until_healthy(process, port, log_path)
            yield
        finally:
            process.terminate()
