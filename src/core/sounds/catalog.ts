import {
  DEFAULT_SOUND_ID,
  type Sound,
  SOUND_GROUPS,
  type SoundGroup,
} from "../../models/sound";

/** iOS plays a notification sound once, and only if it is shorter than 30 s. */
const SOUND_DURATION_SEC = 29;

/** The ids of each group in display order. Alarms store them, so never rename one. */
const SOUND_IDS = {
  gentle: [
    "first_light",
    "dewdrops",
    "birdsong",
    "wind_chimes",
    "flowing_harp",
    "bamboo_flute",
    "singing_bowls",
    "mellow_keys",
  ],
  melodic: [
    "morning_bells",
    "sunny_marimba",
    "music_box",
    "steel_drums",
    "country_banjo",
    "piano_waltz",
    "jazz_organ",
    "arcade",
  ],
  classic: [
    "wind_up_alarm",
    "digital_clock",
    "rotary_phone",
    "cuckoo_clock",
    "clock_tower",
    "bugle_call",
    "telegraph",
  ],
  urgent: [
    "siren",
    "red_alert",
    "air_horn",
    "countdown",
    "laser_blast",
    "coach_whistle",
    "power_workout",
  ],
} as const satisfies Record<SoundGroup, readonly string[]>;

export type SoundId = (typeof SOUND_IDS)[SoundGroup][number];

function createSound(id: SoundId, group: SoundGroup): Sound<SoundId> {
  return {
    id,
    nameKey: `sounds.names.${id}`,
    file: id,
    durationSec: SOUND_DURATION_SEC,
    group,
  };
}

export const SOUNDS: readonly Sound<SoundId>[] = SOUND_GROUPS.flatMap((group) =>
  SOUND_IDS[group].map((id) => createSound(id, group)),
);

const SOUNDS_BY_ID = new Map<string, Sound<SoundId>>(
  SOUNDS.map((sound) => [sound.id, sound]),
);
const DEFAULT_SOUND = createSound(DEFAULT_SOUND_ID, "melodic");

/** Returns the default sound if `soundId` is not in the catalog. */
export function getSound(soundId: string): Sound<SoundId> {
  return SOUNDS_BY_ID.get(soundId) ?? DEFAULT_SOUND;
}
