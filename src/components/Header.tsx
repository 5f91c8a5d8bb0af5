import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  /** Shows a close button instead of a back arrow. */
  isForm?: boolean;
  /** Defaults to leaving the route. */
  onBack?: () => void;
}

export function Header({ title, isForm, onBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isForm ? "close" : "arrow-left"}
        label={isForm ? t("common.close") : t("common.back")}
        acceptsDoubleTap
        onPress={onBack ?? navigation.goBack}
      />
      <Text role="heading" variant="heading">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
});
