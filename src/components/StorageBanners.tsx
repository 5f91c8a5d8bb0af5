import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  hasQuarantineNoticeAtom,
  hasUnsavedStateAtom,
} from "../atoms/faultAtoms";
import { dispatchAtom } from "../atoms/runtimeAtoms";
import { Banner } from "./Banner";

export function StorageBanners(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useSetAtom(dispatchAtom);
  const hasUnsavedState = useAtomValue(hasUnsavedStateAtom);
  const hasQuarantineNotice = useAtomValue(hasQuarantineNoticeAtom);
  return (
    <>
      {hasUnsavedState && (
        <Banner
          tone="error"
          icon="content-save-alert-outline"
          title={t("faults.unsaved.title")}
          body={t("faults.unsaved.body")}
        />
      )}
      {hasQuarantineNotice && (
        <Banner
          tone="warning"
          icon="database-alert-outline"
          title={t("faults.quarantine.title")}
          body={t("faults.quarantine.body")}
          onDismiss={() => dispatch({ type: "quarantineNoticeDismissed" })}
        />
      )}
    </>
  );
}
