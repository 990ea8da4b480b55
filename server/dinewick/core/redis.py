# Redis holds nothing that cannot be lost, so a request waits for it at most 0.25 s.
REDIS_TIMEOUTS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}
