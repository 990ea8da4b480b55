"""Run every fake until SIGINT or SIGTERM."""

import argparse
import signal
import threading
from pathlib import Path

from dev.fakes.app import Fakes, create_fakes_app
from dev.fakes.google import FakeGoogle
from dev.fakes.http2 import serve_http2_app
from dev.fakes.serving import LOOPBACK_HOST

SAVE_INTERVAL_SECONDS = 0.5


def parse_arguments(argument_list: list[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.fakes", description=__doc__)
    parser.add_argument("--port", type=int, required=True, help="HTTP port")
    parser.add_argument("--smtp-port", type=int, required=True, help="SMTP port, on loopback")
    parser.add_argument("--state-file", type=Path, help="JSON file that persists Google's state")
    parser.add_argument("--host", default=LOOPBACK_HOST, help="interface of the HTTP port")
    return parser.parse_args(argument_list)


def main(argument_list: list[str] | None = None) -> None:
    arguments = parse_arguments(argument_list)
    fakes = Fakes(google=FakeGoogle(arguments.state_file))
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    with (
        fakes.mailbox.serve(port=arguments.smtp_port) as smtp_port,
        serve_http2_app(create_fakes_app(fakes), arguments.host, arguments.port) as base_url,
    ):
        print(f"Fakes: {base_url}, SMTP port {smtp_port}", flush=True)
        while not stop_requested.wait(SAVE_INTERVAL_SECONDS):
            fakes.google.save_state()
        fakes.google.save_state()
        # Releases delayed requests, which would block the shutdown.
        fakes.google.set_response_delay(0)


if __name__ == "__main__":
    main()
