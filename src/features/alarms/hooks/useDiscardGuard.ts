import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

interface DiscardGuard {
  /** Whether the user tried to leave with unsaved changes and has not answered yet. */
  isConfirming: boolean;
  cancelLeaving(): void;
  /** Leaves the route without asking. */
  leaveRoute(): void;
}

export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<"editing" | "confirming" | "leaving">(
    "editing",
  );

  usePreventRemove(hasChanges && status !== "leaving", () =>
    setStatus("confirming"),
  );

  // An effect, because the guard lifts only after a render. If a ring covers
  // the route at that moment, it leaves afterwards.
  useEffect(() => {
    if (status === "leaving" && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, status]);

  return {
    isConfirming: status === "confirming",
    cancelLeaving: () => setStatus("editing"),
    leaveRoute: () => setStatus("leaving"),
  };
}
