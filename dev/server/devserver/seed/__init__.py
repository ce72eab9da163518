from devserver.seed.accounts import create_demo_accounts
from devserver.seed.history import create_histories
from devserver.seed.media import store_pictures, store_segments
from devserver.seed.programs import create_programs
from devserver.seed.sessions import create_sessions
from devserver.seed.threads import create_threads


def seed_sample_data() -> None:
    """Creates the sample catalogue, the demo accounts with their history, and comment threads."""
    store_segments()
    thumbnail_keys = store_pictures()
    create_programs(create_sessions(thumbnail_keys), thumbnail_keys)
    create_histories(create_demo_accounts())
    create_threads()
