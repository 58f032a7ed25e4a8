import logging
import signal
import threading
import time
from collections.abc import Callable
from types import FrameType
from uuid import uuid4

from redis import RedisError
from rq import Queue, SimpleWorker
from rq.serializers import JSONSerializer

from money_habits_server.jobs import SCHEDULE
from money_habits_server.queues import WORKER_KEY, open_queue
from money_habits_server.settings import Settings

logger = logging.getLogger(__name__)

_SECONDS_BETWEEN_CHECKS = 5
_SECONDS_BEFORE_RECONNECTING = 2


def _enqueue(queue: Queue, job: Callable[[], None]) -> None:
    queue.enqueue_call(job, result_ttl=0, failure_ttl=3600)


def _keep_schedule(queue: Queue) -> None:
    """Every worker keeps the schedule, and an expiring key picks one of them for each run.

    `rq cron` would be one more process, of which exactly one must be up.
    """
    while True:
        try:
            queue.connection.set(WORKER_KEY, 1, ex=3 * _SECONDS_BETWEEN_CHECKS)
            for job, interval in SCHEDULE.items():
                if queue.connection.set(f"schedule:{job.__name__}", 1, nx=True, ex=interval):
                    _enqueue(queue, job)
        except RedisError:
            logger.exception("The schedule could not reach Redis")
        time.sleep(_SECONDS_BETWEEN_CHECKS)


class _Worker(SimpleWorker):
    """Runs jobs in its own process, because forking beside the schedule's thread is unsafe."""

    was_told_to_stop = False

    def __init__(self, queue: Queue) -> None:
        super().__init__([queue], connection=queue.connection, serializer=JSONSerializer)

    def request_stop(self, signum: int, frame: FrameType | None) -> None:
        self.was_told_to_stop = True
        super().request_stop(signum, frame)  # type: ignore[no-untyped-call]

    def subscribe(self) -> None:
        """Takes no remote commands: stopping RQ's listener for them can hang for a minute."""


def _work_until_interrupted(settings: Settings) -> bool:
    """True if it was told to stop. RQ also gives up when Redis drops during a job."""
    worker = None
    try:
        worker = _Worker(open_queue(settings))
        worker.work(logging_level="WARNING")
    except RedisError:
        logger.exception("The worker could not reach Redis")
    for number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(number, signal.SIG_DFL)
    return worker is not None and worker.was_told_to_stop


def work_forever(settings: Settings) -> None:
    threading.Thread(target=_keep_schedule, args=[open_queue(settings)], daemon=True).start()
    while not _work_until_interrupted(settings):
        time.sleep(_SECONDS_BEFORE_RECONNECTING)


def work_once(settings: Settings) -> bool:
    """Runs each scheduled job now, on a queue that no other worker reads. True if all succeed."""
    queue = open_queue(settings, f"once-{uuid4()}")
    for job in SCHEDULE:
        _enqueue(queue, job)
    _Worker(queue).work(burst=True, logging_level="WARNING")
    succeeded = not queue.failed_job_registry.count
    queue.delete()
    return succeeded
