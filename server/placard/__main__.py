"""The entry point of the `placard` command."""

import atexit
import gc

from placard.ingestion.interpreter import tune_interpreter


def run_command() -> None:
    # Before the imports, which would otherwise spend a fifth of their time in garbage collection.
    tune_interpreter()
    # Skips the collection at exit, which would traverse every imported object.
    atexit.register(gc.freeze)
    from placard.cli import app

    app()


if __name__ == "__main__":
    run_command()
