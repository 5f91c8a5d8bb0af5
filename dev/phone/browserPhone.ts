import type { Services } from "../../src/core/platform/services";
import { createFakePhone, type FakePhone } from "../../test/fakes/fakePhone";
import type { PlatformName } from "../../test/fakes/fakeScheduler";
import { createAudioChannel } from "./audioChannel";
import type { ConditionId } from "./conditions";
import { createMotionStream, type MotionStream } from "./motionStream";
import { createNotificationSoundSync } from "./notificationSound";
import { createSoundPlayer } from "./soundPlayer";
import { createTimePicker } from "./timePicker";

export interface BrowserPhone extends FakePhone {
  motionStream: MotionStream;
  syncNotificationSound(): void;
  getPlayingFile(): string | null;
}

/** Extends the tests' fake phone with the browser's sound, locale and zone, and a live sensor. */
export function createBrowserPhone(
  platform: PlatformName,
  conditions: ReadonlySet<ConditionId>,
): BrowserPhone {
  const loopChannel = createAudioChannel({ loops: true });
  const notificationChannel = createAudioChannel({ loops: false });
  const overrides: Partial<Services> = {
    motion: {
      subscribe: (...listeners) => motionStream.subscribe(...listeners),
    },
    sound: createSoundPlayer(loopChannel, () => conditions.has("soundsFail")),
    timePicker: createTimePicker(() => conditions.has("timePickerThrows")),
  };
  const phone = createFakePhone({
    platform,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    locale: {
      languageTags: [...navigator.languages],
      regionCode: new Intl.Locale(navigator.language).maximize().region ?? "US",
    },
    overrides,
  });
  const motionStream = createMotionStream(phone.motion, () =>
    conditions.has("sensorSilent"),
  );

  return {
    ...phone,
    motionStream,
    syncNotificationSound: createNotificationSoundSync(
      phone,
      notificationChannel,
    ),
    getPlayingFile: () =>
      loopChannel.getPlayingFile() ?? notificationChannel.getPlayingFile(),
  };
}
