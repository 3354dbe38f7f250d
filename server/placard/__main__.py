"""The entry point of the `placard` command."""

import gc

from placard.ingestion.interpreter import tune_interpreter


def run_command() -> None:
    # Before the imports, which would otherwise spend a fifth of their time in garbage collection.
    tune_interpreter()
    from placard.cli import app

    # Keeps the imported objects out of every later collection, including the one at exit.
    gc.freeze()
    app()


if __name__ == "__main__":
    run_command()
