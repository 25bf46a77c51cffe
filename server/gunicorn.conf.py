"""Read by gunicorn when it starts in this directory. Command-line options take precedence."""

import os

wsgi_app = "hitotsu.wsgi"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep a worker responsive while some of its requests wait for the database.
threads = 4
# Instances on one host would otherwise share the default control socket path.
control_socket_disable = True
