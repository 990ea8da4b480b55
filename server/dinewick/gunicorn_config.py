"""Gunicorn settings. Command-line options override them."""

import gevent

wsgi_app = "dinewick.wsgi:application"
worker_class = "gevent"
# Each open socket holds a connection, and at the limit HTTP requests wait.
worker_connections = 2000
# psycopg blocks the event loop if it is imported before gevent patches the process.
preload_app = False
# Open sockets delay a shutdown by this many seconds.
graceful_timeout = 10
# By default each of a socket's greenlets keeps the stack that spawned it, for debugging.
gevent.config.track_greenlet_tree = False
# It needs a writable home directory, and two instances would share its path.
control_socket_disable = True
