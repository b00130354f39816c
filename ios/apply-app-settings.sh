#!/bin/sh
# Runs as a build phase of the Vigenta target.
set -eu

settings_file="$SRCROOT/../.env.app"

# Without this file, react-native-config falls back to .env, which holds the server's secrets.
if [ ! -f "$settings_file" ]; then
  echo "error: .env.app is missing. Copy .env.app.example to .env.app and set API_URL." >&2
  exit 1
fi

if [ "$CONFIGURATION" = "Debug" ]; then
  # Metro and a development server use plain HTTP on the local network.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -Eq "^(export +)?API_URL *= *[\"']?https://" "$settings_file"; then
  echo "error: API_URL in .env.app must start with https:// in a release build." >&2
  exit 1
fi
