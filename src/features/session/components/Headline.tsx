import type { ReactElement } from "react";

import { Text } from "../../../components/Text";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useIsCompact } from "../../../hooks/useIsCompact";

interface HeadlineProps {
  text: string;
}

export function Headline({ text }: HeadlineProps): ReactElement {
  const variant = useIsCompact() ? "title" : "headline";
  useAnnouncement(text);
  return (
    <Text role="heading" variant={variant} isCentered>
      {text}
    </Text>
  );
}
