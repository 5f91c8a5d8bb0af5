import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { sensitivityAtom } from "../atoms/stateAtoms";
import { startRepCounting } from "../core/motion/repCounting";
import { useIsVisible } from "./useIsVisible";
import { useServices } from "./useServices";

interface RepCounting {
  /** The live depth below standing. A shared value, so that a sample causes no render. */
  depthM: SharedValue<number>;
  isSensorAvailable: boolean;
  wasLastDipShallow: boolean;
}

/** Runs the sensors and the detector while the calling screen is visible. */
export function useRepCounting(onRep: () => void): RepCounting {
  const { motion } = useServices();
  const sensitivity = useAtomValue(sensitivityAtom);
  const isVisible = useIsVisible();
  const depthM = useSharedValue(0);
  const [isSensorAvailable, setIsSensorAvailable] = useState(true);
  const [wasLastDipShallow, setWasLastDipShallow] = useState(false);
  const handleRep = useEffectEvent(onRep);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    setIsSensorAvailable(true);
    return startRepCounting(motion, sensitivity, {
      onDepth: (value) => depthM.set(value),
      onRep() {
        setWasLastDipShallow(false);
        handleRep();
      },
      onShallowDip: () => setWasLastDipShallow(true),
      onAvailabilityChange: setIsSensorAvailable,
    });
  }, [depthM, isVisible, motion, sensitivity]);

  return { depthM, isSensorAvailable, wasLastDipShallow };
}
