import logging
import traceback
from types import TracebackType

_ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class PrivateFormatter(logging.Formatter):
    """Keeps an exception's type and stack. Its message may quote an email address or a row."""

    def formatException(self, ei: _ExceptionInfo) -> str:  # noqa: N802
        parts = []
        error = ei[1]
        while error is not None:
            stack = "".join(traceback.format_tb(error.__traceback__))
            parts.append(f"{stack}{type(error).__module__}.{type(error).__qualname__}")
            error = error.__cause__
        return "\ncaused by\n".join(parts)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(PrivateFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # At INFO these log addresses, which can hold an API key or a customer's id.
    for name in ("httpx", "stripe"):
        logging.getLogger(name).setLevel(logging.WARNING)
