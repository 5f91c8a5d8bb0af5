import { SOUNDS } from "../../src/core/sounds/catalog";
import {
  listFiles,
  listIosResources,
  readFile,
  readInfoPlistStrings,
} from "./projectFiles";

const AUDIO_FILES = [
  ...SOUNDS.map(({ file }) => file),
  "cue_finish",
  "cue_rep",
  "cue_warning",
];
const FONT_FILES = ["Outfit-Medium.ttf", "Outfit-SemiBold.ttf"];

function filterByExtension(filePaths: string[], extension: string) {
  return filePaths.filter((filePath) => filePath.endsWith(extension));
}

test("Android bundles every sound and cue, and no others", () => {
  const files = listFiles("android/app/src/main/res/raw");

  expect(filterByExtension(files, ".ogg")).toEqual(
    AUDIO_FILES.map((file) => `${file}.ogg`).sort(),
  );
});

test("iOS bundles every sound and cue, and no others", () => {
  expect(filterByExtension(listIosResources(), ".caf")).toEqual(
    AUDIO_FILES.map((file) => `Sunsquat/Sounds/${file}.caf`).sort(),
  );
});

test("Android bundles every font", () => {
  expect(readFile("android/app/build.gradle")).toContain(
    'main.assets.srcDir "../../assets"',
  );
  expect(filterByExtension(listFiles("assets/fonts"), ".ttf")).toEqual(
    FONT_FILES,
  );
});

test("iOS bundles every font", () => {
  expect(filterByExtension(listIosResources(), ".ttf")).toEqual(
    FONT_FILES.map((file) => `../assets/fonts/${file}`),
  );
});

test("iOS registers every font, and the icon font that its pod bundles", () => {
  expect(readInfoPlistStrings("UIAppFonts")).toEqual([
    "MaterialDesignIcons.ttf",
    ...FONT_FILES,
  ]);
});
