import { name as appName } from "../../app.json";
import { codegenConfig, version } from "../../package.json";
import { hasFile, listFiles, readFile } from "./projectFiles";

const KOTLIN_DIRECTORY = "android/app/src/main/java/app/sunsquat";
const MANIFEST = readFile("android/app/src/main/AndroidManifest.xml");
const BUILD_SCRIPT = readFile("android/app/build.gradle");

/** Returns the XML of the element whose first attribute is `android:name="<name>"`. */
function findElement(name: string, manifest = MANIFEST) {
  const pattern = new RegExp(
    `<([\\w-]+)\\s+android:name="${name}"(?:[^>]*/>|.*?</\\1>)`,
    "s",
  );
  return manifest.match(pattern)?.[0];
}

test("has the version of package.json", () => {
  expect(BUILD_SCRIPT).toContain(`versionName "${version}"`);
});

test("never signs a release with the debug key", () => {
  expect(BUILD_SCRIPT).not.toContain("signingConfigs.debug");
});

test.each([
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_SYSTEM_EXEMPTED",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "USE_EXACT_ALARM",
  "USE_FULL_SCREEN_INTENT",
  "VIBRATE",
  "WAKE_LOCK",
])("requests %s", (permission) => {
  expect(findElement(`android.permission.${permission}`)).toBeDefined();
});

test("limits notify-kit's SCHEDULE_EXACT_ALARM to API 32", () => {
  const permission = findElement("android.permission.SCHEDULE_EXACT_ALARM");

  expect(permission).toContain('android:maxSdkVersion="32"');
  expect(permission).toContain('tools:node="replace"');
});

test("removes INTERNET from a release", () => {
  const releaseManifest = readFile(
    "android/app/src/release/AndroidManifest.xml",
  );

  expect(findElement("android.permission.INTERNET", releaseManifest)).toContain(
    'tools:node="remove"',
  );
});

test("keeps the app's data out of cloud backups", () => {
  expect(MANIFEST).toContain('android:allowBackup="false"');
});

test("does not show over the lock screen by default", () => {
  expect(findElement(".MainActivity")).not.toMatch(
    /showWhenLocked|turnScreenOn/,
  );
});

test("gives the foreground service the systemExempted type", () => {
  expect(findElement("app.notifee.core.ForegroundService")).toContain(
    'android:foregroundServiceType="systemExempted"',
  );
});

test.each([
  "BOOT_COMPLETED",
  "MY_PACKAGE_REPLACED",
  "TIME_SET",
  "TIMEZONE_CHANGED",
])("reconciles on %s", (action) => {
  expect(findElement(".reconcile.ReconcileReceiver")).toContain(
    `"android.intent.action.${action}"`,
  );
});

test("receives the locked boot in a separate process", () => {
  const receiver = findElement(".directboot.DirectBootReceiver");

  expect(receiver).toContain("android.intent.action.LOCKED_BOOT_COMPLETED");
  expect(receiver).toContain('android:directBootAware="true"');
  expect(receiver).toContain('android:process=":directboot"');
});

test.each(MANIFEST.match(/(?<=android:name="\.)[\w.]+/g) ?? [])(
  "has a source file for the manifest's %s",
  (className) => {
    expect(
      hasFile(`${KOTLIN_DIRECTORY}/${className.replace(/\./g, "/")}.kt`),
    ).toBe(true);
  },
);

test("has the notification icon", () => {
  expect(listFiles("android/app/src/main/res")).toContainEqual(
    expect.stringMatching(/^drawable.*\bic_notification\.\w+$/),
  );
});

test("renders the component that index.js registers", () => {
  expect(readFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test("starts the headless task named Reconcile", () => {
  expect(readFile(`${KOTLIN_DIRECTORY}/reconcile/ReconcileTask.kt`)).toContain(
    'TASK_NAME = "Reconcile"',
  );
});

test("imports the module's spec from the package that Gradle generates", () => {
  expect(readFile(`${KOTLIN_DIRECTORY}/alarm/AlarmModule.kt`)).toContain(
    `import ${codegenConfig.android.javaPackageName}.NativeAlarmAndroidSpec`,
  );
});
