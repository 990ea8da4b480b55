"""Restaurants. Every other record belongs to one location."""
