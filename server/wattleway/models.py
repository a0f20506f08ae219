"""Imports every subject's models, so that `metadata` describes the whole schema."""

# ruff: noqa: F401
import wattleway.auth.models
import wattleway.badges.models
import wattleway.content.models
import wattleway.core.rate_limits
import wattleway.images.models
import wattleway.learning.models
import wattleway.places.models
import wattleway.profiles.models
import wattleway.rides.models
import wattleway.stats.models
from wattleway.core.database import Base

metadata = Base.metadata
