// The logo: a figure squats in front of a rising sun that has an alarm clock's bells.
// The coordinates are those of figurePose.ts. SplashScreen.tsx repeats `logo`.
import { getSquatPose } from "../../src/components/scene/figurePose";
import { sceneColors } from "../../src/theme/colors";
import type { Drawing, Shape } from "./drawing";

/** The side of the square that an app icon shows. */
const ICON_SIZE = 288;
const SUN = { x: 100, y: 122, radius: 88 };
const HORIZON_Y = 193;
const BELL_ANGLES_DEG = [-40, 40];
const MASK_COLOR = "#FFFFFF";

/** The side of the app icon's square on the splash screen, in dp or pt. */
export const SPLASH_LOGO_SIZE = 192;

/** Returns the point at `radius` from the sun's centre. An angle of 0 is up, and a positive one is clockwise. */
function formatPoint(radius: number, angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  const x = SUN.x + radius * Math.sin(angleRad);
  const y = SUN.y - radius * Math.cos(angleRad);
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

/** Returns an arc over the top of the sun from `-endAngleDeg` to `endAngleDeg`, which must exceed 90. */
function createArcPath(radius: number, endAngleDeg: number): string {
  const start = formatPoint(radius, -endAngleDeg);
  const end = formatPoint(radius, endAngleDeg);
  return `M${start} A${radius} ${radius} 0 1 1 ${end}`;
}

function createBellPath(angleDeg: number): string {
  const start = formatPoint(SUN.radius + 10, angleDeg - 22);
  const end = formatPoint(SUN.radius + 10, angleDeg + 22);
  return `M${start} A37.5 37.5 0 0 1 ${end} A130 130 0 0 0 ${start} Z`;
}

function createBells(color: string): Shape[] {
  const hammerPath = `M${SUN.x - 4} ${SUN.y - SUN.radius + 2} v-14 h-4 a5 5 0 0 1 0 -10 h16 a5 5 0 0 1 0 10 h-4 v14 Z`;
  return [...BELL_ANGLES_DEG.map(createBellPath), hammerPath].map((path) => ({
    path,
    paint: color,
  }));
}

/** Omits the last stroke, the phone, which looks like a raised finger at icon size. */
function createFigure(color: string): Shape[] {
  return getSquatPose(1)
    .slice(0, -1)
    .map(({ path, width }) => ({ path, paint: color, strokeWidth: width }));
}

const sky: Shape = {
  path: "M-120 -100 H320 V340 H-120 Z",
  paint: {
    startY: SUN.y - ICON_SIZE / 2,
    endY: HORIZON_Y,
    colors: sceneColors.nightSky.slice(1),
  },
};
const hill: Shape = {
  path: `M-120 ${HORIZON_Y + 36} Q100 ${HORIZON_Y - 36} 320 ${HORIZON_Y + 36} V340 H-120 Z`,
  paint: sceneColors.ground,
};
const sun: Shape = {
  path: `${createArcPath(SUN.radius, 160)} Z`,
  paint: sceneColors.sun,
};
const sunOutline: Shape = {
  path: createArcPath(SUN.radius - 5, 129),
  paint: MASK_COLOR,
  strokeWidth: 12,
};
const hillOutline: Shape = {
  path: `M22 ${HORIZON_Y + 10} Q100 ${HORIZON_Y + 2} 178 ${HORIZON_Y + 10}`,
  paint: MASK_COLOR,
  strokeWidth: 12,
};

export const background = [sky];
export const logo = [
  sun,
  ...createBells(sceneColors.sun),
  hill,
  ...createFigure(sceneColors.ground),
];
/** For the icons that the system colours. */
export const monochromeLogo = [
  sunOutline,
  ...createBells(MASK_COLOR),
  hillOutline,
  ...createFigure(MASK_COLOR),
];

/** Returns a square whose side is `extent` times an app icon's, centred `offsetY` below the sun's centre. */
export function createDrawing(
  shapes: Shape[],
  extent = 1,
  offsetY = 0,
): Drawing {
  const size = Math.round(ICON_SIZE * extent);
  return {
    shapes,
    viewBox: { x: SUN.x - size / 2, y: SUN.y + offsetY - size / 2, size },
  };
}
