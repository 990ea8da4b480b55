"""A location's tone and sign-off, and refreshing suggestions after they change."""
