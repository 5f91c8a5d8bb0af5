import { type KeyboardEvent, type ReactElement, useState } from "react";

import { useWheelGestures } from "./useWheelGestures";

const KEY_OFFSETS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

interface WheelColumnProps {
  label: string;
  min: number;
  max: number;
  value: number;
  onChange: (value: number) => void;
}

/** A cyclic list of numbers whose selected row is a text field. */
export function WheelColumn({
  label,
  min,
  max,
  value,
  onChange,
}: WheelColumnProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const gestureHandlers = useWheelGestures(selectOffset);

  function getValueAt(offset: number): number {
    const rowCount = max - min + 1;
    return min + ((value - min + (offset % rowCount) + rowCount) % rowCount);
  }

  function selectOffset(offset: number): void {
    setTypedText(null);
    onChange(getValueAt(offset));
  }

  function handleTextChange(text: string): void {
    const digits = text.replace(/\D/g, "").slice(-2);
    setTypedText(digits);
    if (digits !== "" && Number(digits) >= min && Number(digits) <= max) {
      onChange(Number(digits));
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const offset = KEY_OFFSETS[event.key];
    if (offset) {
      event.preventDefault();
      selectOffset(offset);
    }
  }

  function renderRow(offset: number): ReactElement {
    return (
      <div key={offset} aria-hidden onClick={() => selectOffset(offset)}>
        {formatValue(getValueAt(offset))}
      </div>
    );
  }

  return (
    <div className="wheel-column" {...gestureHandlers}>
      {[-2, -1].map(renderRow)}
      <input
        role="spinbutton"
        inputMode="numeric"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        value={typedText ?? formatValue(value)}
        onChange={({ target }) => handleTextChange(target.value)}
        onKeyDown={handleKeyDown}
        onFocus={({ target }) => target.select()}
        onBlur={() => setTypedText(null)}
      />
      {[1, 2].map(renderRow)}
    </div>
  );
}

function formatValue(value: number): string {
  return String(value).padStart(2, "0");
}
