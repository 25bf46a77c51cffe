import os

from django.core.wsgi import get_wsgi_application

from classifier.services import load_models

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "hitotsu.settings")

application = get_wsgi_application()

# Unreadable weights must fail the start of a worker, not its first request.
load_models()
