"""Monthly ratings, topic counts and the comparison with similar businesses (peers)."""
