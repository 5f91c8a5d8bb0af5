import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "../../../components/Card";
import { SquattingFigure } from "../../../components/scene/SquattingFigure";
import { SunriseScene } from "../../../components/scene/SunriseScene";

export function SunriseCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <SunriseScene progress={0.45} figure={<SquattingFigure />} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 1.7 },
});
