import type { CueId } from "../../src/models/sound";
import { runWithLatency } from "./fakeLatency";

export function createFakeSoundPlayer() {
  const player = {
    playingSoundId: null as string | null,
    /** "play:<soundId>" and "stop", oldest first. */
    calls: [] as string[],
    cues: [] as CueId[],
    /** Makes loading a sound reject, or never settle. */
    loadFaults: {} as Record<string, "reject" | "hang">,
    /** How long a sound takes to load. */
    latencyMs: 0,
    /** Simulates an iPhone at volume 0, or an audio interruption. */
    isMuted: false,

    async play(soundId: string): Promise<void> {
      const callCount = player.calls.push(`play:${soundId}`);
      player.playingSoundId = null;
      if (player.loadFaults[soundId] === "hang") {
        await new Promise(() => {});
      }
      if (player.loadFaults[soundId] === "reject") {
        throw new Error(`Sound ${soundId} failed to load`);
      }
      await runWithLatency(player.latencyMs, () => {
        // A later `play` or `stop` discards the load.
        if (player.calls.length === callCount) {
          player.playingSoundId = soundId;
        }
      });
    },
    ensureAudible: async (): Promise<boolean> =>
      player.playingSoundId !== null && !player.isMuted,
    stop(): void {
      player.calls.push("stop");
      player.playingSoundId = null;
    },
    playCue(cueId: CueId): void {
      player.cues.push(cueId);
    },
  };
  return player;
}
