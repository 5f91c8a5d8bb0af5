import type { CueId } from "../../src/models/sound";

export function createFakeSoundPlayer() {
  const player = {
    playingSoundId: null as string | null,
    /** "play:<soundId>" and "stop", oldest first. */
    calls: [] as string[],
    cues: [] as CueId[],
    /** Makes loading a sound reject, or never settle. */
    loadFaults: {} as Record<string, "reject" | "hang">,

    async play(soundId: string): Promise<void> {
      player.calls.push(`play:${soundId}`);
      player.playingSoundId = null;
      if (player.loadFaults[soundId] === "hang") {
        await new Promise(() => {});
      }
      if (player.loadFaults[soundId] === "reject") {
        throw new Error(`Sound ${soundId} failed to load`);
      }
      player.playingSoundId = soundId;
    },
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
