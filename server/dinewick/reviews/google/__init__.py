"""A location's connection to its Google listing, and the sync that copies its reviews."""
