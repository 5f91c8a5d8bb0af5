import type { ScheduledNotification } from "../../src/core/platform/notifications";
import { getSound } from "../../src/core/sounds/catalog";
import type { FakePhone } from "../../test/fakes/fakePhone";
import type { AudioChannel } from "./audioChannel";

/** The returned function plays the lock screen's newest notification once, until it is dismissed. */
export function createNotificationSoundSync(
  { lifecycle, scheduler }: FakePhone,
  channel: AudioChannel,
): () => void {
  let previous: ScheduledNotification | undefined;

  return () => {
    const newest = scheduler.firedLog.at(-1);
    if (
      !newest?.soundId ||
      !scheduler.delivered.has(newest.id) ||
      lifecycle.isActive()
    ) {
      channel.stop();
    } else if (newest !== previous) {
      channel.play(getSound(newest.soundId).file).catch(console.error);
    }
    previous = newest;
  };
}
