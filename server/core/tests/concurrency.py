from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, *, thread_count):
    """Calls `function(index)` in `thread_count` threads at once and returns the results.

    The test needs `django_db(transaction=True)`: each thread has its own connection.
    """
    barrier = Barrier(thread_count)

    def run_after_barrier(index):
        barrier.wait()
        try:
            return function(index)
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_after_barrier, range(thread_count)))
