import type { ReactElement } from "react";

import type { PermissionId } from "../../src/core/scheduling/permissions";
import { getDenialCondition } from "../phone/conditions";
import { usePhoneStatus, useSimulator } from "../simulator/SimulatorContext";

const PERMISSION_LABELS: Record<PermissionId, string> = {
  notifications: "Allow notifications",
  exactAlarms: "Allow exact alarms",
  fullScreen: "Allow full-screen alarms",
  battery: "Allow unrestricted battery use",
};

interface SettingsPageProps {
  permissionId: PermissionId;
}

/** Stands in for the page of the system settings that the app links to. */
export function SettingsPage({
  permissionId,
}: SettingsPageProps): ReactElement {
  const { closeSettingsPage, setCondition } = useSimulator();
  const { conditions } = usePhoneStatus();
  const denialCondition = getDenialCondition(permissionId);

  return (
    <section className="system-screen" aria-label="System settings">
      <h1>System settings</h1>
      <label>
        {PERMISSION_LABELS[permissionId]}
        <input
          type="checkbox"
          checked={!conditions.includes(denialCondition)}
          onChange={({ target }) =>
            setCondition(denialCondition, !target.checked)
          }
        />
      </label>
      <footer>
        <button onClick={closeSettingsPage}>Back to Sunsquat</button>
      </footer>
    </section>
  );
}
