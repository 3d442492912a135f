"""Creates and migrates the development database, then serves the API.

With --check, it only verifies the prerequisites of the tests.
"""

import os
import shutil
import socket
import sys
from contextlib import suppress

try:
    import django
    import psycopg
    import uvicorn
    from django.core.management import call_command
    from django.db import connection
    from psycopg import sql
except ModuleNotFoundError as error:
    sys.exit(f"The package {error.name} is not installed. Run: poetry -C server install")


def create_database_if_missing() -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    parameters.update(dbname="postgres", connect_timeout=5)
    try:
        with psycopg.connect(**parameters, autocommit=True) as postgres:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if not postgres.execute(query, [database_name]).fetchone():
                identifier = sql.Identifier(database_name)
                postgres.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL ({reason}).")


def create_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}. Set PORT ({os.strerror(error.errno)}).")


def check_test_prerequisites() -> None:
    django.setup()
    create_database_if_missing()
    if not shutil.which("redis-server"):
        sys.exit("redis-server is not on PATH. Install Redis, which the fault tests start.")


def run_server() -> None:
    listener = create_listener(os.environ["SERVER_HOST"], int(os.environ["PORT"]))
    local_url = f"http://localhost:{listener.getsockname()[1]}"
    os.environ.setdefault("PUBLIC_URL", local_url)

    django.setup()
    create_database_if_missing()
    call_command("migrate", verbosity=0)
    connection.close()

    config = uvicorn.Config(
        "squeaky.asgi:application",
        lifespan="off",
        log_level="warning",
        timeout_graceful_shutdown=2,
        timeout_keep_alive=75,
        ws_max_size=4096,
    )
    print(f"Server: {local_url}", flush=True)
    uvicorn.Server(config).run(sockets=[listener])


if __name__ == "__main__":
    if "--check" in sys.argv:
        check_test_prerequisites()
    else:
        with suppress(KeyboardInterrupt):
            run_server()
