import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { permissionsAtom } from "../../../atoms/faultAtoms";
import { requestPermissionAtom } from "../../../atoms/requestPermissionAtom";
import { DetailScreen } from "../../../components/DetailScreen";
import { Icon } from "../../../components/Icon";
import { RingProblemBanners } from "../../../components/RingProblemBanners";
import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import { SilentModeNotice } from "../components/SilentModeNotice";
import { TestAlarmButton } from "../components/TestAlarmButton";
import { useRingStatus } from "../hooks/useRingStatus";

export function AlarmCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useRingStatus();
  const openSettings = useSetAtom(requestPermissionAtom);
  const allowedChecks =
    useAtomValue(permissionsAtom)?.checks.filter(
      ({ isAllowed }) => isAllowed,
    ) ?? [];
  return (
    <DetailScreen title={t("alarmCheck.title")} footer={<TestAlarmButton />}>
      <View accessible aria-live="polite" style={styles.status}>
        <Icon name={status.icon} color={status.color} size={64} />
        <Text variant="heading" isCentered>
          {t(`alarmCheck.statuses.${status.name}.title`)}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {t(`alarmCheck.statuses.${status.name}.body`)}
        </Text>
      </View>
      <RingProblemBanners showsAll />
      {allowedChecks.length > 0 && (
        <Section title={t("alarmCheck.permissions")}>
          {allowedChecks.map(({ id }) => (
            <Row
              key={id}
              icon="check-circle-outline"
              title={t(`alarmCheck.allowed.${id}`)}
              trailingIcon="open-in-new"
              accessibilityHint={t("common.openSettings")}
              onPress={() => openSettings(id)}
            />
          ))}
        </Section>
      )}
      <Section>
        <SilentModeNotice />
      </Section>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
