"""Development entry points, seed data and fake services. The release does not contain them."""
