"""Place search: the index in PostgreSQL, its sources and `GET /places`."""
