import type { ReactElement } from "react";

import { usePhoneStatus, useSimulator } from "../simulator/SimulatorContext";

export function LockScreen(): ReactElement {
  const { openApp } = useSimulator();
  const { conditions, notifications, nowMs } = usePhoneStatus();
  const now = new Date(nowMs);
  const hourCycle = conditions.includes("twelveHourClock") ? "h12" : "h23";

  return (
    <section className="system-screen" aria-label="Lock screen">
      <time>
        {now.toLocaleTimeString([], { timeStyle: "short", hourCycle })}
      </time>
      <p>
        {now.toLocaleDateString([], {
          weekday: "long",
          month: "long",
          day: "numeric",
        })}
      </p>
      <ul aria-label="Notifications">
        {notifications.map(({ title, body }, index) => (
          <li key={index}>
            <button onClick={openApp}>
              <small>Sunsquat</small>
              <strong>{title}</strong>
              {body}
            </button>
          </li>
        ))}
      </ul>
      <footer>
        <button onClick={openApp}>Open Sunsquat</button>
      </footer>
    </section>
  );
}
