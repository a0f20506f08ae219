"""Scripts that generate committed data files."""
