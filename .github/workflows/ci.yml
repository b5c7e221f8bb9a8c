name: CI

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

concurrency:
  group: ci-${{ github.ref }}
  cancel-in-progress: true

permissions:
  contents: read

jobs:
  checks:
    name: Checks
    runs-on: ubuntu-latest
    timeout-minutes: 30
    steps:
      - uses: actions/checkout@3d3c42e5aac5ba805825da76410c181273ba90b1 # v7.0.1
        with:
          persist-credentials: false
      - uses: actions/setup-node@8fccf151e3ba8038c300f83b40c8fd1e94f9c5ce # v7.2.0
        with:
          node-version-file: .nvmrc
          cache: npm
      - name: Install xmllint and ktlint
        run: |
          sudo apt-get update
          sudo apt-get install -y libxml2-utils
          "$CONDA/bin/conda" create -y -p "$RUNNER_TEMP/ktlint" --override-channels -c conda-forge ktlint=1.8.0
      - run: npm ci
      - run: npm run lint
      - run: npm run format:check
      - run: npm run typecheck
      - run: npm test
        env:
          CHROMIUM_PATH: /usr/bin/google-chrome
      - name: Check the native apps
        run: |
          "$CONDA/bin/conda" run --no-capture-output -p "$RUNNER_TEMP/ktlint" .ci/check-native

  android:
    name: Android
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@3d3c42e5aac5ba805825da76410c181273ba90b1 # v7.0.1
        with:
          persist-credentials: false
      - uses: actions/setup-node@8fccf151e3ba8038c300f83b40c8fd1e94f9c5ce # v7.2.0
        with:
          node-version-file: .nvmrc
          cache: npm
      - uses: actions/setup-java@d1374f8ac74474200d16ef8ecee22c7ae7a51880 # v6.3.0
        with:
          distribution: zulu
          java-version: '17'
      - uses: gradle/actions/setup-gradle@e8fca55a592a1b6a1217db26eec54c8faaf5aceb # v6.5.0
      - run: npm ci
      - name: Build an unsigned release APK
        working-directory: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
      - name: Check that the app contains its pages and fonts
        working-directory: android/app/build/outputs/apk/release
        run: unzip -t app-release-unsigned.apk assets/pages/{editor,renderer,export}.html assets/fonts/Inter-Regular.ttf
      - name: Check that the release asks for no system permission
        working-directory: android/app/build/outputs/apk/release
        run: |
          permissions="$("$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions app-release-unsigned.apk)"
          if grep '^android\.permission\.' <<< "$permissions"; then
            exit 1
          fi
      - uses: actions/upload-artifact@cf430e030ddbb5b0abf93d22962f4752f3646cd9
        with:
          name: android-release-unsigned
          path: android/app/build/outputs/apk/release/app-release-unsigned.apk
          retention-days: 14

  ios:
    name: iOS
    runs-on: macos-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@3d3c42e5aac5ba805825da76410c181273ba90b1 # v7.0.1
        with:
          persist-credentials: false
      - uses: actions/setup-node@8fccf151e3ba8038c300f83b40c8fd1e94f9c5ce # v7.2.0
        with:
          node-version-file: .nvmrc
          cache: npm
      - run: npm ci
      - run: bundle install
      - run: bundle exec pod install
        working-directory: ios
      - name: Build an unsigned release app
        run: >-
          xcodebuild build -quiet
          -workspace ios/Birchmark.xcworkspace -scheme Birchmark -configuration Release
          -destination generic/platform=iOS -derivedDataPath "$RUNNER_TEMP/DerivedData"
          CODE_SIGNING_ALLOWED=NO
      - name: Check that the app contains its pages and fonts
        working-directory: ${{ runner.temp }}/DerivedData/Build/Products/Release-iphoneos/Birchmark.app
        run: ls main.jsbundle pages/{editor,renderer,export}.html Inter-Regular.ttf
