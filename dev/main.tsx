import { createPortal } from "react-dom";
import { createRoot } from "react-dom/client";

import { createAppWindow } from "./frame/appWindow";
import { SystemScreens } from "./frame/SystemScreens";
import { Panel } from "./panel/Panel";
import { startSimulator } from "./simulator/simulator";
import { SimulatorContext } from "./simulator/SimulatorContext";

// The bundle runs in the phone-sized iframe, and renders the panel into the page around it.
const appElement = document.getElementById("app") as HTMLElement;
const systemElement = document.getElementById("system") as HTMLElement;
const panelElement = window.parent.document.getElementById(
  "panel",
) as HTMLElement;

const simulator = startSimulator(createAppWindow(appElement));

createRoot(systemElement).render(
  <SimulatorContext value={simulator}>
    <SystemScreens />
    {createPortal(<Panel />, panelElement)}
  </SimulatorContext>,
);
