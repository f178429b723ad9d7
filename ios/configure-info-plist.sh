#!/bin/sh
# Xcode build phase. Edits the built Info.plist, not the one in the repository.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")

plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$version" "$info_plist"

# Metro and the development API use http. A release keeps the default: https only.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
fi
