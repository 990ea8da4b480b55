"""The complaints and serious reports that a reply answers."""
