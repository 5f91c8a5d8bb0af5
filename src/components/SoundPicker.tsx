import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { runtimeAtom } from "../atoms/runtimeAtoms";
import { SOUNDS } from "../core/sounds/catalog";
import { useIsVisible } from "../hooks/useIsVisible";
import { SOUND_GROUPS } from "../models/sound";
import { spacing } from "../theme/spacing";
import { RadioRow } from "./RadioRow";
import { Section } from "./Section";
import { Text } from "./Text";

interface SoundPickerProps {
  selectedSoundId: string;
  onSelect: (soundId: string) => void;
}

/** A tap selects and previews a sound. A second tap, or leaving, stops the preview. */
export function SoundPicker({
  selectedSoundId,
  onSelect,
}: SoundPickerProps): ReactElement {
  const { t } = useTranslation();
  const { previewSound } = useAtomValue(runtimeAtom);
  const isVisible = useIsVisible();
  const [previewSoundId, setPreviewSoundId] = useState<string | null>(null);

  const playingSoundId =
    previewSoundId === selectedSoundId ? previewSoundId : null;

  useEffect(() => {
    if (!isVisible) {
      setPreviewSoundId(null);
    } else if (playingSoundId !== null) {
      return previewSound(playingSoundId);
    }
  }, [isVisible, playingSoundId, previewSound]);

  function handlePress(soundId: string): void {
    setPreviewSoundId(soundId === playingSoundId ? null : soundId);
    onSelect(soundId);
  }

  return (
    <>
      <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {t("sounds.previewHint")}
      </Text>
      {SOUND_GROUPS.map((group) => (
        <Section key={group} title={t(`sounds.groups.${group}`)}>
          {SOUNDS.filter((sound) => sound.group === group).map(
            ({ id, nameKey }) => (
              <RadioRow
                key={id}
                title={t(nameKey)}
                trailingIcon={id === playingSoundId ? "volume-high" : undefined}
                isSelected={id === selectedSoundId}
                onPress={() => handlePress(id)}
              />
            ),
          )}
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.sm },
});
