#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback, and with
# TEST_PG_CTL set to a pg_ctl for it. POSTGRES_BIN names its programs' folder outside Debian.
set -euo pipefail

bin=${POSTGRES_BIN:-$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)}
if [ ! -x "$bin/initdb" ]; then
  echo 'PostgreSQL was not found. Install it, or set POSTGRES_BIN to the folder of its initdb.' >&2
  exit 2
fi
folder=$(mktemp -d)
export TEST_PG_CTL=$folder/control
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
as_owner() { (cd / && if [ "$(id -u)" = 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi); }
[ "$(id -u)" != 0 ] || chown postgres "$folder"
trap '"$TEST_PG_CTL" -m immediate stop || true; rm -rf "$folder"' EXIT

as_owner "$bin/initdb" -A trust -E UTF8 -U postgres -D "$folder/data" >/dev/null
cat >>"$folder/data/postgresql.conf" <<CONF
port = $port
listen_addresses = '127.0.0.1'
unix_socket_directories = '$folder'
max_connections = 200
shared_buffers = 1GB
max_wal_size = 4GB
CONF
cat >"$TEST_PG_CTL" <<SCRIPT
#!/usr/bin/env bash
$(declare -f as_owner)
as_owner "$bin/pg_ctl" -D "$folder/data" -l "$folder/log" -w "\$@" >/dev/null
SCRIPT
chmod +x "$TEST_PG_CTL"
"$TEST_PG_CTL" start

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
