import logging
import threading
import time
from collections.abc import Callable
from uuid import uuid4

from redis import RedisError
from rq import Queue, SimpleWorker
from rq.job import Job
from rq.serializers import JSONSerializer

from money_habits_server.jobs import SCHEDULE
from money_habits_server.queues import open_queue
from money_habits_server.settings import Settings

logger = logging.getLogger(__name__)

_SECONDS_BETWEEN_CHECKS = 5


def _enqueue(queue: Queue, job: Callable[[], None]) -> Job:
    return queue.enqueue_call(job, result_ttl=60, failure_ttl=3600)


def _keep_schedule(queue: Queue) -> None:
    """Every worker keeps the schedule, and an expiring key picks one of them for each run.

    `rq cron` would be one more process, of which exactly one must be up.
    """
    while True:
        try:
            for job, interval in SCHEDULE.items():
                if queue.connection.set(f"schedule:{job.__name__}", 1, nx=True, ex=interval):
                    _enqueue(queue, job)
        except RedisError:
            logger.exception("The schedule could not reach Redis")
        time.sleep(_SECONDS_BETWEEN_CHECKS)


def _create_worker(queue: Queue) -> SimpleWorker:
    # Jobs run in the worker's own process, because forking beside a thread is unsafe.
    return SimpleWorker([queue], connection=queue.connection, serializer=JSONSerializer)


def work_forever(settings: Settings) -> None:
    threading.Thread(target=_keep_schedule, args=[open_queue(settings)], daemon=True).start()
    _create_worker(open_queue(settings)).work(with_scheduler=True, logging_level="WARNING")


def work_once(settings: Settings) -> bool:
    """Runs each scheduled job now, on a queue that no other worker reads. True if all succeed."""
    queue = open_queue(settings, f"once-{uuid4()}")
    jobs = [_enqueue(queue, job) for job in SCHEDULE]
    _create_worker(queue).work(burst=True, logging_level="WARNING")
    succeeded = not any(job.is_failed for job in jobs)
    queue.delete()
    return succeeded
