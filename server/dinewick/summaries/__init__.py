"""Figures that combine several domains: unread counts and the weekly summary."""
