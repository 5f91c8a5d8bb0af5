import { type ReactElement, useState } from "react";

import { AppSection } from "./AppSection";
import { ClockSection } from "./ClockSection";
import { MoreStatesSection } from "./MoreStatesSection";
import { MotionSection } from "./MotionSection";
import { PhoneSection } from "./PhoneSection";

/** The handle and `isExpanded` have an effect at phone width only. */
export function Panel(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <button
        className="handle"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        Simulator
      </button>
      <aside aria-label="Simulator">
        <h1>Simulator</h1>
        <ClockSection />
        <MotionSection />
        <AppSection />
        <PhoneSection />
        <MoreStatesSection />
      </aside>
    </>
  );
}
