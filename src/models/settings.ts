import { z } from "zod";

import { countSchema, idSchema } from "./fields";
import { DEFAULT_SOUND_ID } from "./sound";

export const LANGUAGES = [
  "ja",
  "en",
  "zh-Hans",
  "zh-Hant",
  "ko",
  "es",
  "pt",
  "fr",
  "de",
  "id",
] as const;
export const THEME_MODES = ["system", "light", "dark"] as const;
export const MIN_SENSITIVITY = 1;
export const MAX_SENSITIVITY = 5;

export const settingsSchema = z.object({
  sensitivity: z.int().min(MIN_SENSITIVITY).max(MAX_SENSITIVITY),
  defaultSoundId: idSchema,
  language: z.enum(["system", ...LANGUAGES]),
  theme: z.enum(THEME_MODES),
  safetyAcknowledged: z.boolean(),
  totalReps: countSchema,
});

export type Language = (typeof LANGUAGES)[number];
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  sensitivity: 3,
  defaultSoundId: DEFAULT_SOUND_ID,
  language: "system",
  theme: "system",
  safetyAcknowledged: false,
  totalReps: 0,
};
