import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { Header } from "../../../components/Header";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { contentStyles } from "../../../components/ScrollContent";
import { Section } from "../../../components/Section";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import licences from "../licences.json";

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t("about.licences")} />
      <FlatList
        data={licences}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenceCard {...item} />}
        contentContainerStyle={contentStyles.column}
      />
    </Screen>
  );
}

interface LicenceCardProps {
  name: string;
  licence: string;
  text: string;
}

function LicenceCard({ name, licence, text }: LicenceCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section>
      <Row
        title={name}
        description={licence}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
          {text}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
