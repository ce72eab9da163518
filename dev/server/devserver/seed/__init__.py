def seed_sample_data() -> None:
    """Creates the sample catalogue and the demo accounts."""
