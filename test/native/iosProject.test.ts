import { version } from "../../package.json";
import { LANGUAGES } from "../../src/models/settings";
import {
  hasFile,
  listFiles,
  listIosResources,
  readFile,
  readInfoPlistStrings,
  XCODE_PROJECT_PATH,
} from "./projectFiles";

const LOCALE_DIRECTORY = "src/core/i18n/locales";

/** Returns the setting's value in the Debug and the Release configuration. */
function readBuildSetting(name: string) {
  return readFile(XCODE_PROJECT_PATH).match(
    new RegExp(`(?<=\\t${name} = )[^;]+`, "g"),
  );
}

test("has the version of package.json", () => {
  expect(readBuildSetting("MARKETING_VERSION")).toEqual([version, version]);
});

test("targets iPhones in portrait", () => {
  expect(readBuildSetting("TARGETED_DEVICE_FAMILY")).toEqual(["1", "1"]);
  expect(readInfoPlistStrings("UISupportedInterfaceOrientations")).toEqual([
    "UIInterfaceOrientationPortrait",
  ]);
});

test("is entitled to time-sensitive notifications", () => {
  expect(readBuildSetting("CODE_SIGN_ENTITLEMENTS")).toEqual([
    "Sunsquat/Sunsquat.entitlements",
    "Sunsquat/Sunsquat.entitlements",
  ]);
  expect(readFile("ios/Sunsquat/Sunsquat.entitlements")).toMatch(
    /<key>com\.apple\.developer\.usernotifications\.time-sensitive<\/key>\s*<true\/>/,
  );
});

test("may play audio in the background", () => {
  expect(readInfoPlistStrings("UIBackgroundModes")).toEqual(["audio"]);
});

test("compiles the scene delegate that Info.plist names", () => {
  expect(readInfoPlistStrings("UISceneDelegateClassName")).toEqual([
    "$(PRODUCT_MODULE_NAME).SceneDelegate",
  ]);
  expect(readFile(XCODE_PROJECT_PATH)).toContain(
    "/* SceneDelegate.swift in Sources */,",
  );
});

test("declares every language", () => {
  expect(readInfoPlistStrings("CFBundleLocalizations")).toEqual(LANGUAGES);
});

test("has a motion usage description", () => {
  expect(readInfoPlistStrings("NSMotionUsageDescription")).toEqual([
    expect.stringContaining("motion sensors"),
  ]);
});

test.each(listFiles(LOCALE_DIRECTORY).filter((name) => name.endsWith(".json")))(
  "bundles the motion usage description of %s",
  (fileName) => {
    const { permissions } = JSON.parse(
      readFile(`${LOCALE_DIRECTORY}/${fileName}`),
    );
    const stringsPath = `Sunsquat/${fileName.replace(".json", ".lproj")}/InfoPlist.strings`;

    expect(listIosResources()).toContain(stringsPath);
    expect(readFile(`ios/${stringsPath}`)).toContain(permissions.motionUsage);
  },
);

test("bundles a privacy manifest that declares no tracking and no collected data", () => {
  const manifest = readFile("ios/Sunsquat/PrivacyInfo.xcprivacy");

  expect(listIosResources()).toContain("Sunsquat/PrivacyInfo.xcprivacy");
  expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test("references only resources that exist", () => {
  expect(
    listIosResources().filter((filePath) => !hasFile(`ios/${filePath}`)),
  ).toEqual([]);
});
