#!/usr/bin/env bash
# Checks the native projects without an Android or iOS SDK. Requires ktlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

output_directory=output/native
rm -rf "$output_directory"
mkdir -p "$output_directory"

for platform in android ios; do
  echo "Codegen: $platform"
  log_file="$output_directory/codegen-$platform.log"
  npx react-native codegen --platform "$platform" --outputPath "$output_directory/$platform" >"$log_file" 2>&1 ||
    { cat "$log_file"; exit 1; }
done

echo "Autolinking and the alarm module"
npx react-native config >"$output_directory/config.json"
npx tsx scripts/native/checkLinking.ts "$output_directory"

echo "ktlint"
ktlint --relative "android/app/src/**/*.kt"
