"""Members, their sessions and their roles at locations."""
