import { AppState } from "react-native";

import type { AppLifecycle } from "../services";

export const lifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === "active",
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", () => listener());
    return () => subscription.remove();
  },
};
