"""The praise that a reply answers."""
