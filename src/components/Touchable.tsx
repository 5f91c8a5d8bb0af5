import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useRef,
} from "react";
import type { GestureResponderEvent, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { useDoubleTapDetector } from "../hooks/useDoubleTapDetector";
import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/themes";

export interface TouchableProps extends Omit<
  ComponentProps<typeof TouchableRipple>,
  "children" | "onPress" | "style"
> {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress: () => unknown;
  /** For a control on which a quick second tap is intended or harmless. */
  acceptsDoubleTap?: boolean;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a pressed state, a role and no double submit. */
export function Touchable({
  onPress,
  acceptsDoubleTap,
  fill,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const colors = useColors();
  const detectDoubleTap = useDoubleTapDetector();
  const isPending = useRef(false);

  function handlePress(event: GestureResponderEvent): void {
    const isDoubleTap = detectDoubleTap(event);
    if (isPending.current || (isDoubleTap && !acceptsDoubleTap)) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPending.current = true;
      result.finally(() => {
        isPending.current = false;
      });
    }
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      // Android 8 hides the fill under Paper's default ripple.
      background={{ color: colors.ripple, foreground: true }}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={handlePress}
      style={[fill && { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
