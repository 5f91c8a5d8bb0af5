import { createRoot, type Root } from "react-dom/client";

import { App } from "../../src/app/App";
import type { AppWindow } from "../simulator/simulator";

export function createAppWindow(container: HTMLElement): AppWindow {
  let root: Root | null = null;
  return {
    mount(runtime) {
      root ??= createRoot(container);
      root.render(<App runtime={runtime} />);
    },
    unmount() {
      root?.unmount();
      root = null;
    },
  };
}
