"""Imports every subject's models, so that `metadata` describes the whole schema."""

# ruff: noqa: F401
import wattleway.auth.models
import wattleway.core.rate_limits
import wattleway.profiles.models
import wattleway.rides.models
import wattleway.stats.models
from wattleway.core.database import Base

metadata = Base.metadata
