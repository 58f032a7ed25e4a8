from redis import Redis
from rq import Queue
from rq.serializers import JSONSerializer

from money_habits_server.settings import Settings

# Each running worker keeps renewing this key.
WORKER_KEY = "worker:alive"


def open_queue(settings: Settings, name: str = "default") -> Queue:
    connection = Redis.from_url(settings.redis_url.get_secret_value(), socket_connect_timeout=5)
    return Queue(name, connection=connection, serializer=JSONSerializer, default_timeout=900)
