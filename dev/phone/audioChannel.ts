const SOUND_DIRECTORY_URL = "/assets/android/app/src/main/res/raw";

/** Plays one bundled sound at a time. */
export interface AudioChannel {
  /** Rejects only if the file fails to load. `file` has no extension. */
  play(file: string): Promise<void>;
  stop(): void;
  getPlayingFile(): string | null;
}

export function createAudioChannel({
  loops,
}: {
  loops: boolean;
}): AudioChannel {
  const audio = new Audio();
  audio.loop = loops;
  let currentFile: string | null = null;
  let isAutoplayBlocked = false;

  async function startPlayback(): Promise<void> {
    isAutoplayBlocked = false;
    try {
      await audio.play();
    } catch (error) {
      const { name } = error as DOMException;
      isAutoplayBlocked = name === "NotAllowedError";
      // AbortError means that `stop` or another `play` superseded the load.
      if (!isAutoplayBlocked && name !== "AbortError") {
        throw error;
      }
    }
  }

  function resumeBlockedPlayback(): void {
    if (isAutoplayBlocked && currentFile) {
      startPlayback().catch(console.error);
    }
  }

  // A browser allows sound after the first click, in the frame or in the panel.
  window.addEventListener("click", resumeBlockedPlayback, { capture: true });
  window.parent.addEventListener("click", resumeBlockedPlayback);

  return {
    play(file) {
      currentFile = file;
      audio.src = `${SOUND_DIRECTORY_URL}/${file}.ogg`;
      return startPlayback();
    },
    stop() {
      currentFile = null;
      audio.pause();
    },
    getPlayingFile: () =>
      !audio.paused && audio.played.length > 0 ? currentFile : null,
  };
}
