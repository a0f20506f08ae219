"""Single-use sign-in codes. Neither the address nor the code is stored in clear text."""

import hmac
import re
import secrets
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wattleway.auth.errors import InvalidCodeError, TooManyAttemptsError
from wattleway.auth.models import EmailCode
from wattleway.core.hashing import compute_keyed_hash

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def hash_email(email: str, secret_key: SecretStr) -> bytes:
    return compute_keyed_hash(secret_key, "email", email)


def hash_code(email: str, code: str, secret_key: SecretStr) -> bytes:
    return compute_keyed_hash(secret_key, "email_code", email, re.sub(r"[\s-]", "", code))


def create_email_code(session: Session, *, email: str, secret_key: SecretStr) -> str:
    """Store and return a new code, which replaces the pending code of `email`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(email, code, secret_key),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(EmailCode)
        .values(email_hash=hash_email(email, secret_key), **values)
        .on_conflict_do_update(index_elements=[EmailCode.email_hash], set_=values)
    )
    return code


def consume_email_code(session: Session, *, email: str, code: str, secret_key: SecretStr) -> None:
    """Delete the pending code if it equals `code`; otherwise commit the attempt and raise."""
    pending_code = session.get(EmailCode, hash_email(email, secret_key), with_for_update=True)
    if pending_code is None or pending_code.expires_at <= datetime.now(UTC):
        raise InvalidCodeError
    if pending_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise TooManyAttemptsError
    if not hmac.compare_digest(pending_code.code_hash, hash_code(email, code, secret_key)):
        pending_code.attempt_count += 1
        session.commit()
        raise InvalidCodeError
    session.delete(pending_code)


def delete_email_code(session: Session, *, email: str, secret_key: SecretStr) -> None:
    session.execute(delete(EmailCode).where(EmailCode.email_hash == hash_email(email, secret_key)))
