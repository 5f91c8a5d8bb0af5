import type { ViewProps } from "react-native";

interface AdjustableOptions {
  label: string;
  min: number;
  max: number;
  value: number;
  valueText: string;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
}

/** Returns the props that let a screen reader step a view's whole-number value like a slider. */
export function getAdjustableProps(options: AdjustableOptions): ViewProps {
  const { min, max, value } = options;
  return {
    accessible: true,
    // iOS ignores role="slider".
    accessibilityRole: "adjustable",
    "aria-label": options.label,
    "aria-valuemin": min,
    "aria-valuemax": max,
    "aria-valuenow": value,
    "aria-valuetext": options.valueText,
    accessibilityActions: [
      { name: "decrement", label: options.decrementLabel },
      { name: "increment", label: options.incrementLabel },
    ],
    onAccessibilityAction({ nativeEvent }) {
      const nextValue =
        value + (nativeEvent.actionName === "increment" ? 1 : -1);
      if (nextValue >= min && nextValue <= max) {
        options.onChange(nextValue);
      }
    },
  };
}
