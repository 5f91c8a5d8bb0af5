import type { Drawing, Gradient, Shape } from "./drawing";
import { formatElement } from "./xml";

function formatGradient(
  { startY, endY, colors }: Gradient,
  id: string,
): string {
  return formatElement(
    "linearGradient",
    { id, gradientUnits: "userSpaceOnUse", x1: 0, y1: startY, x2: 0, y2: endY },
    colors.map((color, index) =>
      formatElement("stop", {
        offset: index / (colors.length - 1),
        "stop-color": color,
      }),
    ),
  );
}

function formatPath({ path, strokeWidth }: Shape, paint: string): string {
  if (!strokeWidth) {
    return formatElement("path", { d: path, fill: paint });
  }
  return formatElement("path", {
    d: path,
    fill: "none",
    stroke: paint,
    "stroke-width": strokeWidth,
    "stroke-linecap": "round",
    "stroke-linejoin": "round",
  });
}

function formatShape(shape: Shape, index: number): string[] {
  if (typeof shape.paint === "string") {
    return [formatPath(shape, shape.paint)];
  }
  const id = `gradient${index}`;
  return [formatGradient(shape.paint, id), formatPath(shape, `url(#${id})`)];
}

export function formatSvg(
  { viewBox: { x, y, size }, shapes }: Drawing,
  sizePx: number,
): string {
  return formatElement(
    "svg",
    {
      xmlns: "http://www.w3.org/2000/svg",
      width: sizePx,
      height: sizePx,
      viewBox: `${x} ${y} ${size} ${size}`,
    },
    shapes.flatMap(formatShape),
  );
}
