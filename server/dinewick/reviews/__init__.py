"""Google reviews, their suggested replies, and the Google connection that supplies them."""
