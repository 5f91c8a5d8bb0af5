export const SOUND_GROUPS = ["gentle", "melodic", "classic", "urgent"] as const;
export type SoundGroup = (typeof SOUND_GROUPS)[number];

export const DEFAULT_SOUND_ID = "morning_bells";

export interface Sound<Id extends string = string> {
  id: Id;
  nameKey: `sounds.names.${Id}`;
  /** The file name without its extension: `.ogg` on Android, `.caf` on iOS. */
  file: string;
  durationSec: number;
  group: SoundGroup;
}

/** Feedback during a session: a counted rep, the last rep, and an imminent re-ring. */
export type CueId = "rep" | "finish" | "warning";
