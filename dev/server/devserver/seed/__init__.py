from devserver.seed.media import store_pictures, store_segments
from devserver.seed.programs import create_programs
from devserver.seed.sessions import create_sessions


def seed_sample_data() -> None:
    """Creates the sample catalogue and the demo accounts."""
    seed_catalogue()


def seed_catalogue() -> None:
    store_segments()
    thumbnail_keys = store_pictures()
    create_programs(create_sessions(thumbnail_keys), thumbnail_keys)
