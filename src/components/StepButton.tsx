import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps {
  icon: IconName;
  label: string;
  onStep: () => void;
}

/** Steps once for a tap, and repeatedly while it is held. */
export function StepButton({
  icon,
  label,
  onStep,
}: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const handleRepeat = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    const timer = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      icon={icon}
      label={label}
      fill="primaryContainer"
      color="onPrimaryContainer"
      acceptsDoubleTap
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
