import sharp from "sharp";

import {
  createDrawing,
  logo,
  SPLASH_LOGO_SIZE,
} from "../../scripts/icons/scene";
import { darkColors, lightColors, sceneColors } from "../../src/theme/colors";
import { hasFile, listFiles, readFile } from "./projectFiles";

const RESOURCE_DIRECTORY = "android/app/src/main/res";
const CATALOG_DIRECTORY = "ios/Sunsquat/Images.xcassets";

function findMatches(filePath: string, pattern: RegExp): string[] {
  return [...(readFile(filePath).match(pattern) ?? [])];
}

describe("Android", () => {
  test.each(["ic_launcher", "ic_launcher_round"])(
    "%s has all three adaptive layers",
    (name) => {
      const layers = findMatches(
        `${RESOURCE_DIRECTORY}/mipmap-anydpi/${name}.xml`,
        /\w+(?= android:drawable)/g,
      );

      expect(layers).toEqual(["background", "foreground", "monochrome"]);
    },
  );

  test("has every drawable that a resource refers to", () => {
    const missingDrawables = listFiles(RESOURCE_DIRECTORY)
      .filter((file) => file.endsWith(".xml") && !file.includes("rn_edit_text"))
      .flatMap((file) =>
        findMatches(`${RESOURCE_DIRECTORY}/${file}`, /(?<=@)drawable\/\w+/g),
      )
      .filter((name) => !hasFile(`${RESOURCE_DIRECTORY}/${name}.xml`));

    expect(missingDrawables).toEqual([]);
  });

  test.each([
    ["windowBackground", "@drawable/splash_screen"],
    ["windowSplashScreenBackground", "@color/splash_background"],
    ["windowSplashScreenAnimatedIcon", "@drawable/splash_logo"],
  ])("the theme sets %s to %s", (attribute, expected) => {
    expect(readFile(`${RESOURCE_DIRECTORY}/values/styles.xml`)).toMatch(
      new RegExp(`"android:${attribute}"[^>]*>${expected}<`),
    );
  });

  test.each([
    ["values", "splash_background", sceneColors.ground],
    ["values", "app_primary", lightColors.primary],
    ["values-night", "app_primary", darkColors.primary],
  ])("%s/%s matches the app's theme", (directory, name, expected) => {
    expect(readFile(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`)).toContain(
      `<color name="${name}">${expected}</color>`,
    );
  });

  test("the splash screen shows the current logo", () => {
    const paths = findMatches(
      `${RESOURCE_DIRECTORY}/drawable/splash_logo.xml`,
      /(?<=pathData=")[^"]+/g,
    );

    expect(paths).toEqual(logo.map(({ path }) => path));
  });
});

describe("iOS", () => {
  test("the App Store icon is 1024 pixels square and has no alpha channel", async () => {
    const metadata = await sharp(
      `${CATALOG_DIRECTORY}/AppIcon.appiconset/default.png`,
    ).metadata();

    expect(metadata).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test.each(["AppIcon.appiconset", "SplashLogo.imageset"])(
    "%s holds exactly the images that it lists",
    (setName) => {
      const directory = `${CATALOG_DIRECTORY}/${setName}`;

      const fileNames = findMatches(
        `${directory}/Contents.json`,
        /[^"]+\.png/g,
      );

      expect(listFiles(directory)).toEqual(
        ["Contents.json", ...fileNames].sort(),
      );
    },
  );

  test.each([
    ["image", "SplashLogo", "imageset"],
    ["name", "SplashBackground", "colorset"],
  ])(
    "the launch screen's %s %s is in the asset catalog",
    (attribute, name, setType) => {
      expect(readFile("ios/Sunsquat/LaunchScreen.storyboard")).toContain(
        `${attribute}="${name}"`,
      );
      expect(hasFile(`${CATALOG_DIRECTORY}/${name}.${setType}`)).toBe(true);
    },
  );
});

describe("the React splash screen", () => {
  const filePath = "src/app/SplashScreen.tsx";

  test("repeats the native logo's shapes", () => {
    const expectedPaths = logo
      .filter(({ strokeWidth }) => !strokeWidth)
      .map(({ path }) => path);

    expect(findMatches(filePath, /(?<=")M[^"]+Z(?=")/g)).toEqual(expectedPaths);
  });

  test("repeats the native logo's size and position", () => {
    const { x, y, size } = createDrawing(logo).viewBox;

    expect(readFile(filePath)).toContain(`LOGO_SIZE = ${SPLASH_LOGO_SIZE};`);
    expect(readFile(filePath)).toContain(`"${x} ${y} ${size} ${size}"`);
  });
});
