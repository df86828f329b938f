"""Starts the development server. It reads SERVER_PORT and DATABASE_URL."""

import argparse
import os
import sys
from importlib import import_module
from pathlib import Path

import django
import psycopg
import uvicorn
from django.core.management import call_command
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2] / "server"
CONNECT_TIMEOUT_SECONDS = 5


def create_missing_database(database_url: str) -> None:
    name = str(conninfo_to_dict(database_url).get("dbname", ""))
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if cursor.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--memory", action="store_true", help="use in-memory SQLite")
    parser.add_argument("--port", type=int, default=os.environ.get("SERVER_PORT", "8000"))
    arguments = parser.parse_args()

    sys.path.insert(0, str(SERVER_DIRECTORY))
    settings_module = "dev.server.memory_settings" if arguments.memory else "dev.server.settings"
    os.environ["DJANGO_SETTINGS_MODULE"] = settings_module
    if not arguments.memory:
        try:
            create_missing_database(import_module(settings_module).DATABASE_URL)
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            sys.exit(f"Cannot use PostgreSQL. Start it or set DATABASE_URL ({reason}).")

    django.setup()
    call_command("migrate", verbosity=0)
    uvicorn.run(
        "config.asgi:application",
        host="0.0.0.0",
        port=arguments.port,
        lifespan="off",
        access_log=False,
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    main()
