#!/bin/bash
# Xcode build phase: writes the version in package.json to the built Info.plist.
set -euo pipefail

cd "$SRCROOT/.."
version="$("$NODE_BINARY" --print 'require("./package.json").version')"
for key in CFBundleShortVersionString CFBundleVersion; do
  plutil -replace "$key" -string "$version" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
done
