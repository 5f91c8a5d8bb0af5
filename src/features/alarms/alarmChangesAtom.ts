import { atom } from "jotai";

import type { AlarmDraft } from "../../models/alarm";

/** The unsaved changes in Alarm Edit. Its sound picker is a separate route that shares them. */
export const alarmChangesAtom = atom<Partial<AlarmDraft>>({});

/** The `soundId` of a draft without a sound. Such a draft cannot be saved. */
export const NO_SOUND_ID = "";
