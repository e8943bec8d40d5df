import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { root } from "../../scripts/set-up.js";
import { copyOfCheckout, expo, filesIn, RELEASE } from "../workbench.js";

const copy = await copyOfCheckout();
fs.symlinkSync(path.join(root, "node_modules"), path.join(copy, "node_modules"), "junction");
await expo(["prebuild", "--no-install"], { ...RELEASE, NODE_ENV: "production" }, copy);

const textOf = (...parts) => fs.readFileSync(path.join(...parts), "utf8");
const readXml = (file) => configPlugins.XML.readXMLAsync({ path: file });

const android = path.join(copy, "app/android");
const { manifest } = await readXml(`${android}/app/src/main/AndroidManifest.xml`);

/** Gradle merges these into the app's. Those of Maven libraries cannot be read without it. */
async function libraryManifests() {
  const files = Object.keys(JSON.parse(textOf(root, "package-lock.json")).packages)
    .filter((folder) => folder.includes("node_modules/"))
    .flatMap((folder) =>
      ["android", "ReactAndroid"].flatMap((project) =>
        ["AndroidManifest.xml", "AndroidManifestNew.xml"].map((name) =>
          path.join(root, folder, project, "src/main", name),
        ),
      ),
    )
    .filter((file) => fs.existsSync(file));
  return Promise.all(files.map(async (file) => (await readXml(file)).manifest));
}

const manifests = [manifest, ...(await libraryManifests())];

describe("Android", () => {
  test("asks only for the permissions that the app uses, its libraries' included", () => {
    const entries = manifests
      .flatMap((each) => [each["uses-permission"], each["uses-permission-sdk-23"]].flat())
      .filter(Boolean)
      .map((entry) => entry.$);
    const asked = new Set(entries.map((entry) => entry["android:name"]));
    for (const entry of entries) {
      if (entry["tools:node"] === "remove") asked.delete(entry["android:name"]);
    }
    assert.deepEqual([...asked].map((name) => name.replace("android.permission.", "")).sort(), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      // expo-screen-capture crashes at start without it.
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "health.READ_BLOOD_PRESSURE",
      "health.READ_BODY_FAT",
      "health.READ_HEALTH_DATA_HISTORY",
      "health.READ_HEIGHT",
      "health.READ_WEIGHT",
    ]);
  });

  test("allows no plain HTTP and no backup", () => {
    for (const { application } of manifests) {
      assert.notEqual(application?.[0].$?.["android:usesCleartextTraffic"], "true");
      assert.equal(application?.[0].$?.["android:networkSecurityConfig"], undefined);
    }
    assert.equal(manifest.application[0].$["android:allowBackup"], "false");
  });

  test("has what Health Connect needs", () => {
    assert.match(textOf(android, "gradle.properties"), /^android\.minSdkVersion=26$/m);
    assert.match(JSON.stringify(manifest), /ACTION_SHOW_PERMISSIONS_RATIONALE/);
  });

  test("stays light in dark mode, so that a code is never inverted", () => {
    const styles = textOf(android, "app/src/main/res/values/styles.xml");
    assert.match(styles, /"AppTheme" parent="Theme\.AppCompat\.Light\.NoActionBar"/);
    assert.match(styles, /"android:forceDarkAllowed"[^>]*>false</);
  });

  test("has the operator's identifier, the link scheme and the app's pictures", () => {
    assert.match(textOf(android, "app/build.gradle"), /applicationId 'jp\.example\.members'/);
    assert.match(JSON.stringify(manifest), /"android:scheme":"retailloyalty"/);
    const pictures = filesIn(`${android}/app/src/main/res`).map((file) => path.parse(file).name);
    for (const name of ["ic_launcher_monochrome", "notification_icon", "splashscreen_logo"]) {
      assert.ok(pictures.includes(name), name);
    }
  });
});

describe("iOS", () => {
  const ios = path.join(copy, "app/ios");
  const fileEnding = (end) =>
    textOf(
      ios,
      filesIn(ios).find((file) => file.endsWith(end)),
    );
  const plistEnding = (end) => structuredClone(plist.default.parse(fileEnding(end)));
  const info = plistEnding("Info.plist");

  const REASONS = [
    "NSCameraUsageDescription",
    "NSFaceIDUsageDescription",
    "NSHealthShareUsageDescription",
    // The App Store wants it of any app that links HealthKit, even one that only reads.
    "NSHealthUpdateUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ];

  function reasonsIn(language) {
    const lines = fileEnding(path.join(`${language}.lproj`, "InfoPlist.strings"));
    const pairs = [...lines.matchAll(/^"?(\w+)"? = "([^"]+)";$/gm)];
    return Object.fromEntries(pairs.map(([, key, reason]) => [key, reason]));
  }

  test("asks only for the permissions that the app uses", () => {
    const asked = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
    assert.deepEqual(asked.sort(), REASONS);
    assert.equal(info.UIBackgroundModes, undefined);
    assert.deepEqual(Object.keys(plistEnding(".entitlements")).sort(), [
      "aps-environment",
      "com.apple.developer.healthkit",
    ]);
  });

  test("gives each reason in Japanese and English, and in English for other languages", () => {
    const [ja, en] = [reasonsIn("ja"), reasonsIn("en")];
    for (const key of REASONS) {
      assert.match(ja[key], /\p{Script=Hiragana}/u);
      assert.match(en[key], /^[ -~]+$/);
      assert.equal(info[key], en[key]);
    }
  });

  test("allows no plain HTTP", () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("has the operator's identifier, the link scheme and the app's pictures", () => {
    assert.match(fileEnding("project.pbxproj"), /BUNDLE_IDENTIFIER = "?jp\.example\.members\b/);
    assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes("retailloyalty"));
    assert.match(fileEnding(path.join("AppIcon.appiconset", "Contents.json")), /App-Icon/);
    assert.match(fileEnding("SplashScreen.storyboard"), /image="SplashScreenLogo"/);
  });
});
