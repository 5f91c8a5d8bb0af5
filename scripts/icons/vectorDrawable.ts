import type { Drawing, Gradient, Shape } from "./drawing";
import { formatElement } from "./xml";

function formatGradient({ startY, endY, colors }: Gradient): string {
  return formatElement(
    "gradient",
    {
      "android:type": "linear",
      "android:startX": 0,
      "android:startY": startY,
      "android:endX": 0,
      "android:endY": endY,
    },
    colors.map((color, index) =>
      formatElement("item", {
        "android:offset": index / (colors.length - 1),
        "android:color": color,
      }),
    ),
  );
}

function formatShape({ path, paint, strokeWidth }: Shape): string {
  const paintName = strokeWidth ? "android:strokeColor" : "android:fillColor";
  const attributes = {
    "android:pathData": path,
    ...(strokeWidth && {
      "android:strokeWidth": strokeWidth,
      "android:strokeLineCap": "round",
      "android:strokeLineJoin": "round",
    }),
  };
  if (typeof paint === "string") {
    return formatElement("path", { ...attributes, [paintName]: paint });
  }
  return formatElement("path", attributes, [
    formatElement("aapt:attr", { name: paintName }, [formatGradient(paint)]),
  ]);
}

export function formatVectorDrawable(
  { viewBox: { x, y, size }, shapes }: Drawing,
  sizeDp: number,
): string {
  const group = formatElement(
    "group",
    { "android:translateX": -x, "android:translateY": -y },
    shapes.map(formatShape),
  );
  return formatElement(
    "vector",
    {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:aapt": "http://schemas.android.com/aapt",
      "android:width": `${sizeDp}dp`,
      "android:height": `${sizeDp}dp`,
      "android:viewportWidth": size,
      "android:viewportHeight": size,
    },
    [group],
  );
}
