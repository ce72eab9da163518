from django.contrib.auth.hashers import Argon2PasswordHasher

from core.memory import large_allocation_lock


class BoundedArgon2PasswordHasher(Argon2PasswordHasher):
    """Argon2id that adds at most `memory_cost` to a process, by hashing one password at a time.

    Django's parameters allocate 100 MiB in every thread that serves a sign-in.
    """

    # In KiB. OWASP's minimum is 19 MiB with time_cost 2. From 32 MiB, glibc frees it after use.
    memory_cost = 32 * 1024
    time_cost = 3
    parallelism = 1

    def encode(self, password: str, salt: str) -> str:
        with large_allocation_lock:
            return super().encode(password, salt)

    def verify(self, password: str, encoded: str) -> bool:
        with large_allocation_lock:
            return super().verify(password, encoded)
