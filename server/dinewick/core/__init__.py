"""Infrastructure that every domain package uses. It imports none of them."""
