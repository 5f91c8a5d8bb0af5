import type { FrameLocator } from "@playwright/test";

export async function readEmergencyCode(app: FrameLocator): Promise<string> {
  return (
    (await app.getByRole("img", { name: /(\w ){5}\w/ }).textContent()) ?? ""
  );
}
