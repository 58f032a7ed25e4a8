# Settings go in a `.env` file beside this one. See docs/self-hosting.md.
name: money-habits

x-server: &server
  build: .
  env_file: .env
  environment:
    MONEY_HABITS_SECRET: ${MONEY_HABITS_SECRET:?set it in .env}
    MONEY_HABITS_DATABASE_URL: postgresql://app:${POSTGRES_PASSWORD:?set it in .env}@postgres/app
    MONEY_HABITS_REDIS_URL: redis://valkey
    # The API's port is published on loopback only, so callers from these ranges are this host.
    MONEY_HABITS_TRUSTED_PROXIES: ${MONEY_HABITS_TRUSTED_PROXIES:-172.16.0.0/12,192.168.0.0/16}
  restart: unless-stopped
  depends_on:
    migrate: { condition: service_completed_successfully }
    valkey: { condition: service_healthy }

services:
  api:
    <<: *server
    command: [serve, --host, 0.0.0.0, --processes, "${API_PROCESSES:-2}"]
    ports: ["127.0.0.1:8000:8000"]
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request as request; request.urlopen("http://127.0.0.1:8000/health")
      interval: 15s

  worker:
    <<: *server
    command: [worker]

  migrate:
    <<: *server
    command: [migrate]
    restart: "no"
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    # An error's details would quote rows, and so email addresses.
    command: [postgres, -c, log_error_verbosity=terse]
    environment:
      POSTGRES_USER: app
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: [postgres:/var/lib/postgresql/data]
    restart: unless-stopped
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, app]
      interval: 5s

  valkey:
    image: valkey/valkey:8
    command: [valkey-server, --save, ""]
    restart: unless-stopped
    healthcheck:
      test: [CMD, valkey-cli, ping]
      interval: 5s

volumes:
  postgres:
