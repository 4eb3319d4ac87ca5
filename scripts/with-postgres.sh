#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL, which listens only on a socket of its own.
set -euo pipefail

bin=$(find /usr/lib/postgresql -maxdepth 2 -name bin 2>/dev/null | sort -V | tail -1 || true)
bin=${bin:-$(dirname "$(command -v initdb)")}
folder=$(mktemp -d)

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
pg() { (cd "$folder" && ${as_owner[@]+"${as_owner[@]}"} "$bin/$1" "${@:2}" >/dev/null); }

trap 'pg pg_ctl stop -D data -m immediate || true; rm -rf "$folder"' EXIT
pg initdb -D data --username postgres --auth trust --encoding UTF8 --locale C --no-sync
pg pg_ctl start -D data --wait --log log -o "-c listen_addresses= -c unix_socket_directories=$folder"

TEST_DATABASE_URL="postgres://postgres@localhost/postgres?host=$folder" "$@"
