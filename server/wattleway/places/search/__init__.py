"""The steps of a place search, in the order that `service.py` calls them."""
