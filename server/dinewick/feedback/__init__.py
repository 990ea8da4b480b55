"""Private guest feedback: the public form, the cases that it creates, and their photos."""
