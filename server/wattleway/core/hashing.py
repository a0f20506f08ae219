"""Keyed hashes, for values that are too predictable for a plain hash."""

import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, purpose: str, *values: str) -> bytes:
    """Return an HMAC-SHA256 of `values`. `purpose` separates the uses of one key."""
    message = "\0".join([purpose, *values])
    return hmac.digest(secret_key.get_secret_value().encode(), message.encode(), "sha256")
