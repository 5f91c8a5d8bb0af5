import type { ReactElement, ReactNode } from "react";

interface SectionProps {
  title: string;
  status?: string;
  children: ReactNode;
}

export function Section({
  title,
  status,
  children,
}: SectionProps): ReactElement {
  return (
    <section>
      <header>
        <h2>{title}</h2>
        {status && (
          <output aria-label={title} aria-live="off">
            {status}
          </output>
        )}
      </header>
      {children}
    </section>
  );
}
