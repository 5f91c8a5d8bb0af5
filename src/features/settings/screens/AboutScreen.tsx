import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { version } from "../../../../package.json";
import { DetailScreen } from "../../../components/DetailScreen";
import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import { LinkRow } from "../components/LinkRow";
import { SunriseCard } from "../components/SunriseCard";

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t("about.title")}>
      <SunriseCard />
      <View accessible style={styles.name}>
        <Text variant="title">{t("common.appName")}</Text>
        <Text isCentered>{t("about.tagline")}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t("about.version", { version })}
        </Text>
      </View>
      <Section>
        <Row
          icon="lock-outline"
          title={t("about.privacyTitle")}
          description={t("about.privacyBody")}
        />
        <LinkRow
          route="Licences"
          icon="scale-balance"
          title={t("about.licences")}
        />
      </Section>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  name: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
});
