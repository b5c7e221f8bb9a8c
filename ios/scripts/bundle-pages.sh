#!/bin/bash
# Xcode build phase: builds the WebView pages and copies them into the app.
set -euo pipefail

cd "$SRCROOT/.."
PATH="$(dirname "$NODE_BINARY"):$PATH" npm run build:pages
rsync -a --delete build/pages/ "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/pages/"
