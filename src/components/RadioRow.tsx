import type { ReactElement, ReactNode } from "react";

import type { IconName } from "./Icon";
import { Row } from "./Row";

interface RadioRowProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
  trailingIcon?: IconName;
  isSelected: boolean;
  onPress: () => unknown;
}

export function RadioRow({
  isSelected,
  ...props
}: RadioRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? "radiobox-marked" : "radiobox-blank"}
      iconColor={isSelected ? "primary" : "outline"}
      {...props}
    />
  );
}
