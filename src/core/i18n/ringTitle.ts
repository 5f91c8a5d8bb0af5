import type { TFunction } from "i18next";

import type { RingDetails } from "../../models/ring";

/** Returns the label as typed, or the name of the source when there is none. */
export function getRingTitle(
  { label, source }: Pick<RingDetails, "label" | "source">,
  t: TFunction,
): string {
  return label || t(`sources.${source}`);
}
