FROM python:3.11-slim
ENV PYTHONUNBUFFERED=1 PIP_NO_CACHE_DIR=1
WORKDIR /build
COPY requirements.txt .
RUN pip install --no-deps -r requirements.txt
COPY pyproject.toml .
COPY src src
RUN pip install --no-deps .
WORKDIR /
USER nobody
EXPOSE 8000
ENTRYPOINT ["money-habits-server"]
CMD ["serve", "--host", "0.0.0.0"]
