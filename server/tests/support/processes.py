"""Starts servers, Redis and Celery workers as child processes on loopback ports."""

import os
import secrets
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition, description):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out waiting until {description}.")
        time.sleep(0.05)


def get_database_url(database_name):
    """Return DATABASE_URL with its database replaced by `database_name`."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


def create_production_environment(redis_url):
    return {
        "DJANGO_SETTINGS_MODULE": "squeaky.settings.production",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "PUBLIC_URL": f"https://{HOST}",
        "REDIS_URL": redis_url,
        "ADMINS": "",
    }


class Process:
    """A restartable child process, which is ready when its log contains `ready_text`."""

    def __init__(self, command, log_path, ready_text, environment=None):
        self.command = command
        self.log_path = log_path
        self.ready_text = ready_text
        self.environment = {**os.environ, **(environment or {})}

    def start(self):
        with self.log_path.open("a") as log_file:
            self.log_offset = len(self.read_log())
            self.popen = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def read_log(self):
        return self.log_path.read_text()

    def is_ready(self):
        if self.popen.poll() is not None:
            raise RuntimeError(f"{self.log_path.stem} exited:\n{self.read_log()}")
        return self.ready_text in self.read_log()[self.log_offset :]

    def wait_until_ready(self):
        wait_until(self.is_ready, f"{self.log_path} contains {self.ready_text!r}")

    def kill(self):
        self.popen.kill()
        self.popen.wait()

    @contextmanager
    def simulate_outage(self):
        """Kill the process, and start it again after the block."""
        self.kill()
        try:
            yield
        finally:
            self.start()
            self.wait_until_ready()


class Server(Process):
    def __init__(self, log_path, environment):
        port = find_free_port()
        self.url = f"http://{HOST}:{port}"
        # The options of docs/deployment.md.
        arguments = (
            f"-m uvicorn squeaky.asgi:application --host {HOST} --port {port} --lifespan off "
            "--no-access-log --timeout-keep-alive 75 --ws-max-size 4096 "
            "--ws-per-message-deflate false"
        )
        super().__init__([sys.executable, *arguments.split()], log_path, "running on", environment)


@contextmanager
def run_processes(*processes):
    with ExitStack() as stack:
        for process in processes:
            process.start()
            stack.callback(process.kill)
        for process in processes:
            process.wait_until_ready()
        yield


@dataclass
class Cluster:
    redis: Process
    worker: Process
    servers: list[Server]


@contextmanager
def run_cluster(database_url, log_directory):
    """Run two servers, Redis and a worker with the production settings and high rate limits."""
    port, password = find_free_port(), secrets.token_hex()
    redis_command = f"redis-server --bind {HOST} --port {port} --requirepass {password}".split()
    redis = Process([*redis_command, "--save", ""], log_directory / "redis.log", "Ready to accept")

    environment = {
        **create_production_environment(f"redis://:{password}@{HOST}:{port}/0"),
        "DATABASE_URL": database_url,
        "PGAPPNAME": "squeaky-cluster",
        "INVITE_CODE_RATE_LIMIT": "1000/second",
        "REGISTRATION_RATE_LIMIT": "1000/second",
        "WRITE_RATE_LIMIT": "1000/second",
    }
    arguments = "-m celery -A squeaky worker --pool threads --without-mingle --concurrency 2"
    worker_command = [sys.executable, *arguments.split()]
    worker = Process(worker_command, log_directory / "worker.log", "[queues]", environment)
    servers = [Server(log_directory / f"server-{index}.log", environment) for index in range(2)]

    with run_processes(redis), run_processes(worker, *servers):
        yield Cluster(redis, worker, servers)
