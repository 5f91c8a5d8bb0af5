import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { radius, spacing } from "../../../theme/spacing";

const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  /** Resolves to false if the item was not deleted. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);

  async function handleOpen(): Promise<void> {
    if (!(await onDelete())) {
      swipeable.current?.close();
    }
  }

  const renderBackground = (): ReactElement => (
    <Card aria-hidden fill="errorContainer" style={styles.background}>
      <Icon name="trash-can-outline" color="onErrorContainer" />
      <Text variant="label" color="onErrorContainer">
        {t("common.delete")}
      </Text>
    </Card>
  );

  return (
    <Swipeable
      ref={swipeable}
      testID="swipe-to-delete"
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderBackground}
      onSwipeableOpen={handleOpen}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.card },
  background: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingRight: spacing.xxl,
  },
});
