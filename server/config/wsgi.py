import gc

from django.core.wsgi import get_wsgi_application
from django.urls import resolve

application = get_wsgi_application()

# Imports every view now, so that a new worker's first requests do not wait for it.
resolve("/health")
# Exempts the loaded modules from garbage collection, which would scan them during requests.
gc.freeze()
