import threading

from django.contrib.auth.hashers import Argon2PasswordHasher

hashing_lock = threading.Lock()


class BoundedArgon2PasswordHasher(Argon2PasswordHasher):
    """Argon2id that adds at most `memory_cost` to a process, by hashing one password at a time.

    Django's parameters allocate 100 MiB in every thread that serves a sign-in.
    """

    # In KiB: twice OWASP's minimum for time_cost 2. Above 32 MiB, glibc frees it after each hash.
    memory_cost = 38 * 1024
    time_cost = 2
    parallelism = 1

    def encode(self, password: str, salt: str) -> str:
        with hashing_lock:
            return super().encode(password, salt)

    def verify(self, password: str, encoded: str) -> bool:
        with hashing_lock:
            return super().verify(password, encoded)
