import type { ReactElement, ReactNode } from "react";

import { Header } from "./Header";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

interface DetailScreenProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack screen with a back arrow and scrolling content. */
export function DetailScreen({
  title,
  footer,
  children,
}: DetailScreenProps): ReactElement {
  return (
    <Screen footer={footer}>
      <Header title={title} />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
