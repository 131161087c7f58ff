#!/usr/bin/env bash
# Runs the native checks that need neither the Android SDK nor Xcode.
# Arguments are passed to `react-native bundle`, for example --max-workers 2.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/native
rm -rf "$output_directory"
mkdir -p "$output_directory"

case "$(uname)" in
  Darwin) host_platform=osx ;;
  *) host_platform=linux64 ;;
esac
hermesc="node_modules/hermes-compiler/hermesc/$host_platform-bin/hermesc"

npx react-native config >"$output_directory/config.json"

for platform in android ios; do
  output_prefix="$output_directory/$platform"

  # As in the Gradle and Xcode release builds, the bundle is not minified before hermesc.
  echo "$platform: bundle"
  npx react-native bundle --platform "$platform" --entry-file index.js --dev false --minify false \
    --bundle-output "$output_prefix.js" --sourcemap-output "$output_prefix.js.map" \
    --assets-dest "$output_prefix-assets" "$@" >"$output_prefix-bundle.log"

  echo "$platform: hermesc"
  "$hermesc" -emit-binary -O -w -output-source-map -out "$output_prefix.hbc" "$output_prefix.js"

  echo "$platform: codegen"
  npx react-native codegen --platform "$platform" --outputPath "$output_prefix-codegen" \
    >"$output_prefix-codegen.log"

  node -r @babel/register scripts/bundles/verifyPlatformOutput.js "$output_directory" "$platform"
done
