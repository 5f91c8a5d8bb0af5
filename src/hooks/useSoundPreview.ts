import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { runtimeAtom } from "../atoms/runtimeAtoms";
import { useIsVisible } from "./useIsVisible";

interface SoundPreview {
  isPlaying: boolean;
  togglePreview(soundId: string): void;
}

/** Plays a requested sound for as long as it is selected and the screen is visible. */
export function useSoundPreview(selectedSoundId: string): SoundPreview {
  const { previewSound } = useAtomValue(runtimeAtom);
  const isVisible = useIsVisible();
  const [requestedSoundId, setRequestedSoundId] = useState<string | null>(null);
  const isPlaying = requestedSoundId === selectedSoundId;

  useEffect(() => {
    if (!isVisible) {
      setRequestedSoundId(null);
    } else if (isPlaying) {
      return previewSound(selectedSoundId);
    }
  }, [isPlaying, isVisible, previewSound, selectedSoundId]);

  return {
    isPlaying,
    togglePreview: (soundId) =>
      setRequestedSoundId(
        isPlaying && soundId === selectedSoundId ? null : soundId,
      ),
  };
}
