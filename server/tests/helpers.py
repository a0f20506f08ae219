"""Helpers that the tests of several subjects share."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import time_machine


def get_error(response):
    """Return the status and error code of `response`."""
    return response.status_code, response.json().get("code")


def advance_clock(duration):
    """Return a context manager in which the clock is `duration` ahead."""
    return time_machine.travel(duration)


def wait_until(condition, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after timeout_seconds={timeout_seconds}")
        time.sleep(0.01)


def run_concurrently(function, arguments):
    """Call `function` with each argument, on threads that start together; return the results."""
    barrier = threading.Barrier(len(arguments))

    def wait_and_call(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(wait_and_call, arguments))


@contextmanager
def serve_in_thread(server):
    """Run a `socketserver` server for the duration of the context."""
    with server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
