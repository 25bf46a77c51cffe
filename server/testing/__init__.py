"""Loopback servers that the tests and the benchmarks start and stop."""
