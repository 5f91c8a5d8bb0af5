import type { ReactElement } from "react";

import { CONDITION_LABELS, type ConditionId } from "../phone/conditions";
import { usePhoneStatus, useSimulator } from "../simulator/SimulatorContext";

interface ConditionCheckboxProps {
  conditionId: ConditionId;
}

export function ConditionCheckbox({
  conditionId,
}: ConditionCheckboxProps): ReactElement {
  const { setCondition } = useSimulator();
  const { conditions } = usePhoneStatus();

  return (
    <label>
      {CONDITION_LABELS[conditionId]}
      <input
        type="checkbox"
        checked={conditions.includes(conditionId)}
        onChange={({ target }) => setCondition(conditionId, target.checked)}
      />
    </label>
  );
}
