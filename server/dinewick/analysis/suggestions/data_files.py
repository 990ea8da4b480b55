"""Loading of the TOML files under `data/`."""

import tomllib
from importlib.resources import files
from typing import Any

_DATA_DIRECTORY = files("dinewick.analysis.suggestions") / "data"


def load_file(relative_path: str) -> dict[str, Any]:
    return tomllib.loads((_DATA_DIRECTORY / relative_path).read_text(encoding="utf-8"))


def load_directory(relative_path: str) -> dict[str, Any]:
    """Merge the files of a directory. A top-level table can span several files."""
    tables: dict[str, Any] = {}
    for name in sorted(entry.name for entry in (_DATA_DIRECTORY / relative_path).iterdir()):
        if name.endswith(".toml"):
            for key, value in load_file(f"{relative_path}/{name}").items():
                tables[key] = tables[key] | value if key in tables else value
    return tables
