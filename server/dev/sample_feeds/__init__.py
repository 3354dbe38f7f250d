"""Fictional feeds in each source's wire layout, for development and acceptance tests."""
