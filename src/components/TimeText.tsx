import type { ReactElement } from "react";

import { splitFormattedTime } from "../core/i18n/formats";
import type { ColorName } from "../theme/colors";
import { fitFontSize, type TextVariant } from "../theme/typography";
import { Text } from "./Text";

/** The room for "AM" or "午前" beside the digits. */
const DAY_PERIOD_WIDTH = 72;

interface TimeTextProps {
  formattedTime: string;
  variant: TextVariant;
  color?: ColorName;
  maxWidth?: number;
}

/** Large digits with a smaller day period. */
export function TimeText({
  formattedTime,
  variant,
  color,
  maxWidth = Infinity,
}: TimeTextProps): ReactElement {
  const { prefix, digits, suffix } = splitFormattedTime(formattedTime);
  const digitsWidth =
    digits === formattedTime ? maxWidth : maxWidth - DAY_PERIOD_WIDTH;
  const renderDayPeriod = (text: string): ReactElement | null =>
    text === "" ? null : (
      <Text variant="heading" color={color}>
        {text}
      </Text>
    );

  return (
    <Text
      variant={variant}
      color={color}
      style={{ fontSize: fitFontSize(variant, digits, digitsWidth) }}
    >
      {renderDayPeriod(prefix)}
      {digits}
      {renderDayPeriod(suffix)}
    </Text>
  );
}
