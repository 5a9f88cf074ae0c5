#!/usr/bin/env bash
# Runs a command with TEST_S3_* pointing at a throwaway SeaweedFS on loopback.
# Needs `weed` and curl 7.75 or later on the PATH. Example: tools/with-s3.sh npm test
set -euo pipefail

if [ $# -eq 0 ] || ! command -v weed >/dev/null; then
  echo "Usage: $0 COMMAND [ARGUMENT...], with SeaweedFS's weed on the PATH" >&2
  exit 2
fi

# Its four services each take an HTTP and a gRPC port.
read -r -a ports < <(node -e '
  const servers = Array.from({ length: 8 }, () => net.createServer().listen(0, "127.0.0.1"));
  Promise.all(servers.map((server) => events.once(server, "listening"))).then(() => {
    console.log(servers.map((server) => server.address().port).join(" "));
    servers.forEach((server) => server.close());
  });')

export TEST_S3_URL="http://127.0.0.1:${ports[0]}/social-gym"
export TEST_S3_ACCESS_KEY_ID=social-gym
TEST_S3_SECRET_ACCESS_KEY=$(node -p 'crypto.randomUUID()')
export TEST_S3_SECRET_ACCESS_KEY

data=$(mktemp -d)
cat >"$data/s3.json" <<JSON
{"identities": [{
  "name": "tests",
  "credentials": [{"accessKey": "$TEST_S3_ACCESS_KEY_ID", "secretKey": "$TEST_S3_SECRET_ACCESS_KEY"}],
  "actions": ["Admin", "Read", "Write", "List"]
}]}
JSON

(cd "$data" && exec weed server -dir="$data" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
  -master.telemetry=false -master.peers=none -master.volumeSizeLimitMB=256 -volume.max=32 \
  -s3 -s3.config="$data/s3.json" -s3.port.iceberg=0 \
  -s3.port="${ports[0]}" -s3.port.grpc="${ports[1]}" -s3.localSocket="$data/s3.sock" \
  -filer.port="${ports[2]}" -filer.port.grpc="${ports[3]}" -filer.localSocket="$data/filer.sock" \
  -master.port="${ports[4]}" -master.port.grpc="${ports[5]}" \
  -volume.port="${ports[6]}" -volume.port.grpc="${ports[7]}") >"$data/log" 2>&1 &
server=$!
# Its data is thrown away, so there is no need to wait for an orderly stop.
trap '{ kill -KILL "$server" && wait "$server"; } 2>/dev/null || true; rm -rf "$data"' EXIT

create_bucket() {
  curl --silent --fail --noproxy '*' --max-time 10 --output /dev/null --request PUT \
    --aws-sigv4 aws:amz:us-east-1:s3 --header 'x-amz-content-sha256: UNSIGNED-PAYLOAD' \
    --user "$TEST_S3_ACCESS_KEY_ID:$TEST_S3_SECRET_ACCESS_KEY" "$TEST_S3_URL"
}

until create_bucket; do
  if [ $SECONDS -gt 90 ] || ! kill -0 "$server" 2>/dev/null; then
    echo 'SeaweedFS did not start:' >&2
    tail -n 20 "$data/log" >&2
    exit 1
  fi
  sleep 0.5
done

"$@"
