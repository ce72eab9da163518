# shellcheck shell=bash
# Exports the production settings. Sourced by manage, backup and restore.
set -a
# shellcheck source=/dev/null
source "${FERNWELL_ENV_FILE:-/etc/fernwell/fernwell.env}"
set +a
