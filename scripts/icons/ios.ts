import fs from "node:fs";
import path from "node:path";

import sharp, { type Sharp } from "sharp";

import { sceneColors } from "../../src/theme/colors";
import type { Shape } from "./drawing";
import { background, createDrawing, logo, SPLASH_LOGO_SIZE } from "./scene";
import { formatSvg } from "./svg";

const CATALOG_DIRECTORY = "ios/Sunsquat/Images.xcassets";
const ICON_SIZE_PX = 1024;

interface CatalogImage {
  filename: string;
  image: Sharp;
  /** The other keys of its entry in Contents.json. */
  attributes: object;
}

function renderShapes(shapes: Shape[], sizePx: number): Sharp {
  return sharp(Buffer.from(formatSvg(createDrawing(shapes), sizePx)));
}

function writeContents(setName: string, contents: object): void {
  const directory = path.join(CATALOG_DIRECTORY, setName);
  const info = { author: "xcode", version: 1 };
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(
    path.join(directory, "Contents.json"),
    `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  );
}

async function writeImageSet(
  setName: string,
  images: CatalogImage[],
): Promise<void> {
  writeContents(setName, {
    images: images.map(({ filename, attributes }) => ({
      filename,
      idiom: "universal",
      ...attributes,
    })),
  });
  for (const { filename, image } of images) {
    await image.toFile(path.join(CATALOG_DIRECTORY, setName, filename));
  }
}

function writeColorSet(setName: string, hexColor: string): void {
  const [red, green, blue] = [1, 3, 5].map(
    (index) => `0x${hexColor.slice(index, index + 2)}`,
  );
  const color = {
    "color-space": "srgb",
    components: { red, green, blue, alpha: "1.000" },
  };
  writeContents(setName, { colors: [{ color, idiom: "universal" }] });
}

function createAppIcon(
  image: Sharp,
  appearance?: "dark" | "tinted",
): CatalogImage {
  return {
    filename: `${appearance ?? "default"}.png`,
    image,
    attributes: {
      platform: "ios",
      size: `${ICON_SIZE_PX}x${ICON_SIZE_PX}`,
      appearances: appearance && [
        { appearance: "luminosity", value: appearance },
      ],
    },
  };
}

function createSplashLogo(scale: number): CatalogImage {
  return {
    filename: `logo@${scale}x.png`,
    image: renderShapes(logo, SPLASH_LOGO_SIZE * scale),
    attributes: { scale: `${scale}x` },
  };
}

export async function writeIosAssets(): Promise<void> {
  await writeImageSet("AppIcon.appiconset", [
    // The App Store rejects a default icon that has an alpha channel.
    createAppIcon(
      renderShapes([...background, ...logo], ICON_SIZE_PX).removeAlpha(),
    ),
    // iOS draws its own background behind the dark icon.
    createAppIcon(renderShapes(logo, ICON_SIZE_PX), "dark"),
    createAppIcon(
      renderShapes(logo, ICON_SIZE_PX).flatten().greyscale().normalise(),
      "tinted",
    ),
  ]);
  await writeImageSet("SplashLogo.imageset", [2, 3].map(createSplashLogo));
  writeColorSet("SplashBackground.colorset", sceneColors.ground);
}
