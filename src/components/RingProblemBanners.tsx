import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { permissionsAtom, ringProblemsAtom } from "../atoms/faultAtoms";
import { requestPermissionAtom } from "../atoms/requestPermissionAtom";
import { runtimeAtom } from "../atoms/runtimeAtoms";
import {
  canShowPrompt,
  isBlocking,
  type RingProblem,
} from "../core/scheduling/permissions";
import { Banner } from "./Banner";
import type { IconName } from "./Icon";

const PROBLEM_ICONS: Record<RingProblem, IconName> = {
  notifications: "bell-off-outline",
  exactAlarms: "clock-alert-outline",
  fullScreen: "cellphone-lock",
  battery: "battery-alert-variant-outline",
  scheduling: "alarm-off",
};

interface RingProblemBannersProps {
  /** Also shows the problems that would not stop a ring. */
  showsAll?: boolean;
}

export function RingProblemBanners({
  showsAll,
}: RingProblemBannersProps): ReactElement[] {
  const { t } = useTranslation();
  const { reconcile } = useAtomValue(runtimeAtom);
  const requestPermission = useSetAtom(requestPermissionAtom);
  const problems = useAtomValue(ringProblemsAtom);
  const permissions = useAtomValue(permissionsAtom);

  function getAction(problem: RingProblem): {
    label: string;
    onPress: () => unknown;
  } {
    if (problem === "scheduling") {
      return { label: t("common.retry"), onPress: reconcile };
    }
    return {
      label: canShowPrompt(permissions, problem)
        ? t("alarmCheck.allow")
        : t("common.openSettings"),
      onPress: () => requestPermission(problem),
    };
  }

  return problems
    .filter((problem) => showsAll || isBlocking(problem))
    .map((problem) => (
      <Banner
        key={problem}
        tone={isBlocking(problem) ? "error" : "warning"}
        icon={PROBLEM_ICONS[problem]}
        title={t(`alarmCheck.problems.${problem}.title`)}
        body={t(`alarmCheck.problems.${problem}.body`)}
        action={getAction(problem)}
      />
    ));
}
