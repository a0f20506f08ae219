"""Turns the bundled localities and an OpenStreetMap extract into rows of the index."""
