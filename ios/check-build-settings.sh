#!/bin/bash
# An Xcode build phase. react-native-config falls back to .env when ENVFILE is missing, and this
# fails the build before those values are linked into the app.
set -euo pipefail

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/checkBuildSettings.ts ios "$ENVFILE"

for name in APP_LINK_HOST APP_VERSION BUILD_NUMBER BUGSNAG_API_KEY GOOGLE_MAPS_IOS_API_KEY; do
  if ! grep -qxF "$name=${!name-}" ios/Generated.xcconfig; then
    echo "error: Xcode read $name before it was updated from $ENVFILE. Build again." >&2
    exit 1
  fi
done
