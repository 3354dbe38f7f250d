import io

from placard.commands.progress import show_progress


class Terminal(io.StringIO):
    def isatty(self):
        return True


def report_step(monkeypatch, stderr, terminal_type="xterm"):
    monkeypatch.setenv("TERM", terminal_type)
    monkeypatch.setattr("sys.stderr", stderr)
    with show_progress("nyc") as on_progress:
        on_progress(0.5, "nyc: indexing")
    return stderr.getvalue()


def test_terminal_shows_the_current_step(monkeypatch):
    assert "nyc: indexing" in report_step(monkeypatch, Terminal())


def test_redirected_output_has_no_progress_bar(monkeypatch):
    assert report_step(monkeypatch, io.StringIO()) == ""


def test_terminal_without_cursor_control_has_no_progress_bar(monkeypatch):
    assert report_step(monkeypatch, Terminal(), "dumb") == ""
