# Redis holds nothing that cannot be lost, so a request gives up on it quickly.
REDIS_TIMEOUTS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}
