"""numba decorators that keep a function's type annotations."""

from collections.abc import Callable
from typing import TypeVar, cast

from numba import njit

Function = TypeVar("Function", bound=Callable[..., object])

# Lets LLVM vectorise `max`. The flag that rules out infinity is not set, because costs use it.
FAST_MATH_FLAGS = {"nnan", "nsz", "arcp"}


def compile_function(function: Function) -> Function:
    """Compile on first use, with a disk cache. The function releases the GIL."""
    return cast(Function, njit(cache=True, nogil=True, error_model="numpy")(function))


def compile_inline(function: Function) -> Function:
    """Compile into each caller, which avoids counting references to array arguments."""
    compile_with_options = njit(forceinline=True, error_model="numpy", fastmath=FAST_MATH_FLAGS)
    return cast(Function, compile_with_options(function))
