"""A rider with a few months of rides, lessons and badges, to show the screens full."""
