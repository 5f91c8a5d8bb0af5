import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { getSound, SOUNDS } from "../core/sounds/catalog";
import { useSoundPreview } from "../hooks/useSoundPreview";
import { SOUND_GROUPS, type SoundGroup } from "../models/sound";
import { spacing } from "../theme/spacing";
import { Header } from "./Header";
import { RadioRow } from "./RadioRow";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";
import { Section } from "./Section";
import { Text } from "./Text";

/** How far below the top the selected sound appears when the picker opens. */
const SELECTION_OFFSET = 180;

interface SoundPickerProps {
  title: string;
  selectedSoundId: string;
  onSelect: (soundId: string) => void;
  /** Further options, after the sounds. */
  children?: ReactNode;
}

/** A screen on which a tap selects and previews a sound. A second tap stops the preview. */
export function SoundPicker({
  title,
  selectedSoundId,
  onSelect,
  children,
}: SoundPickerProps): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, togglePreview } = useSoundPreview(selectedSoundId);
  const [initialSound] = useState(getSound(selectedSoundId));
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollToInitialSound({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    if (hasScrolled.current) {
      return;
    }
    hasScrolled.current = true;
    const sounds = listSounds(initialSound.group);
    const index = sounds.findIndex(({ id }) => id === initialSound.id);
    const y =
      layout.y + (layout.height * index) / sounds.length - SELECTION_OFFSET;
    scrollView.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  function handlePress(soundId: string): void {
    togglePreview(soundId);
    onSelect(soundId);
  }

  return (
    <Screen>
      <Header title={title} />
      <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {t("sounds.previewHint")}
      </Text>
      <ScrollContent ref={scrollView}>
        {SOUND_GROUPS.map((group) => (
          <View
            key={group}
            onLayout={
              group === initialSound.group ? scrollToInitialSound : undefined
            }
          >
            <Section title={t(`sounds.groups.${group}`)}>
              {listSounds(group).map(({ id, nameKey }) => (
                <RadioRow
                  key={id}
                  title={t(nameKey)}
                  trailingIcon={
                    id === selectedSoundId && isPlaying
                      ? "volume-high"
                      : undefined
                  }
                  isSelected={id === selectedSoundId}
                  onPress={() => handlePress(id)}
                />
              ))}
            </Section>
          </View>
        ))}
        {children}
      </ScrollContent>
    </Screen>
  );
}

function listSounds(group: SoundGroup): typeof SOUNDS {
  return SOUNDS.filter((sound) => sound.group === group);
}

const styles = StyleSheet.create({
  hint: {
    flexShrink: 0,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.sm,
  },
});
