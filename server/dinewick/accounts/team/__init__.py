"""The API with which owners manage a location's members."""
