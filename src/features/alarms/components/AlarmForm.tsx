import type { TFunction } from "i18next";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { alarmsAtom } from "../../../atoms/stateAtoms";
import { Banner } from "../../../components/Banner";
import { Row } from "../../../components/Row";
import { ScrollContent } from "../../../components/ScrollContent";
import { Section } from "../../../components/Section";
import { SquatTargetField } from "../../../components/SquatTargetField";
import { SwitchTrack } from "../../../components/SwitchTrack";
import { hasDuplicate } from "../../../core/alarms/alarmQueries";
import { getSound } from "../../../core/sounds/catalog";
import type { AlarmDraft } from "../../../models/alarm";
import { spacing } from "../../../theme/spacing";
import { NO_SOUND_ID } from "../alarmChangesAtom";
import { LabelField } from "./LabelField";
import { RepeatDaysField } from "./RepeatDaysField";
import { RingsInText } from "./RingsInText";
import { TimeField } from "./TimeField";

/** The median duration of a recorded squat. */
const REP_DURATION_SEC = 2.6;

interface AlarmFormProps {
  draft: AlarmDraft;
  onChange: (changes: Partial<AlarmDraft>) => void;
  onChooseSound: () => void;
}

export function AlarmForm({
  draft,
  onChange,
  onChooseSound,
}: AlarmFormProps): ReactElement {
  const { t } = useTranslation();
  const isDuplicate = hasDuplicate(useAtomValue(alarmsAtom), draft);
  return (
    <ScrollContent>
      <View style={styles.time}>
        <TimeField
          value={{ hour: draft.hour, minute: draft.minute }}
          onChange={onChange}
        />
        <RingsInText draft={draft} />
      </View>
      <RepeatDaysField
        value={draft.repeatDays}
        onChange={(repeatDays) => onChange({ repeatDays })}
      />
      {isDuplicate && (
        <Banner
          tone="warning"
          icon="alarm-multiple"
          body={t("alarmEdit.duplicate")}
        />
      )}
      <SquatTargetField
        value={draft.squatTarget}
        description={formatEstimate(draft.squatTarget, t)}
        onChange={(squatTarget) => onChange({ squatTarget })}
      />
      <Section>
        <LabelField
          value={draft.label}
          onChange={(label) => onChange({ label })}
        />
        <Row
          icon="music-note"
          title={t("alarmEdit.sound")}
          description={
            draft.soundId === NO_SOUND_ID
              ? t("alarmEdit.noSound")
              : t(getSound(draft.soundId).nameKey)
          }
          trailingIcon="chevron-right"
          onPress={onChooseSound}
        />
        <Row
          icon="eye-check-outline"
          title={t("wakeUpCheck.title")}
          description={t("wakeUpCheck.description")}
          role="switch"
          aria-checked={draft.hasWakeUpCheck}
          trailing={<SwitchTrack isOn={draft.hasWakeUpCheck} />}
          onPress={() => onChange({ hasWakeUpCheck: !draft.hasWakeUpCheck })}
        />
      </Section>
    </ScrollContent>
  );
}

function formatEstimate(squatTarget: number, t: TFunction): string {
  const durationSec = Math.ceil((squatTarget * REP_DURATION_SEC) / 5) * 5;
  return durationSec < 60
    ? t("squatTarget.estimateSeconds", { seconds: durationSec })
    : t("squatTarget.estimateMinutes", {
        minutes: Math.round(durationSec / 60),
      });
}

const styles = StyleSheet.create({
  time: { paddingBottom: spacing.sm },
});
