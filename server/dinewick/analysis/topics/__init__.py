"""Rule-based extraction of opinions about restaurant topics from English text."""
