import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RadioRow } from "../../../components/RadioRow";
import { Section } from "../../../components/Section";
import { SoundPicker } from "../../../components/SoundPicker";
import type { StackRoutes } from "../../../models/routes";
import { alarmChangesAtom, NO_SOUND_ID } from "../alarmChangesAtom";

export function AlarmSoundScreen({
  route,
}: NativeStackScreenProps<StackRoutes, "AlarmSound">): ReactElement {
  const { t } = useTranslation();
  const [changes, setChanges] = useAtom(alarmChangesAtom);
  const selectedSoundId = changes.soundId ?? route.params.initialSoundId;
  const selectSound = (soundId: string): void =>
    setChanges({ ...changes, soundId });
  return (
    <SoundPicker
      title={t("alarmEdit.sound")}
      selectedSoundId={selectedSoundId}
      onSelect={selectSound}
    >
      <Section>
        <RadioRow
          title={t("alarmEdit.noSound")}
          description={t("alarmEdit.soundRequired")}
          isSelected={selectedSoundId === NO_SOUND_ID}
          onPress={() => selectSound(NO_SOUND_ID)}
        />
      </Section>
    </SoundPicker>
  );
}
