import threading

# Held while hashing a password or decoding a photo. Each allocates tens of megabytes, so running
# one at a time bounds an API worker's memory.
large_allocation_lock = threading.Lock()
