import { expect, type Locator, type Page } from "@playwright/test";

import type { MOTIONS } from "../../dev/panel/motions";
import { CONDITION_LABELS, type ConditionId } from "../../dev/phone/conditions";
import type { PlatformName } from "../../test/fakes/fakeScheduler";

/** Short enough for the app to handle each rep before the next one. */
const MOTION_STEP_MS = 500;

type MotionName = keyof typeof MOTIONS;
type ButtonName =
  | MotionName
  | "Jump to next ring"
  | "Skip 60 s"
  | "Background"
  | "Open"
  | "Kill"
  | "Kill and relaunch"
  | "Load sample data"
  | "Corrupt alarms"
  | "Newer format"
  | "Reset data";

/** The simulator panel. Each action works at any viewport, and leaves the app uncovered. */
export class Panel {
  readonly root: Locator;
  /** Visible at phone width only. */
  readonly handle: Locator;

  constructor(private readonly page: Page) {
    this.root = page.getByLabel("Simulator");
    this.handle = page.getByRole("button", { name: "Simulator" });
  }

  async waitUntilMounted(): Promise<void> {
    await this.root.waitFor({ state: "attached" });
  }

  /** Returns the text beside a section's title. That of "Phone" names the playing sound. */
  getStatus(section: "Clock" | "Motion" | "App" | "Phone"): Locator {
    return this.root.getByLabel(section, { exact: true });
  }

  async pressButton(name: ButtonName): Promise<void> {
    await this.runExpanded(() =>
      this.root.getByRole("button", { name, exact: true }).click(),
    );
  }

  async setCondition(conditionId: ConditionId, isSet: boolean): Promise<void> {
    await this.runExpanded(() =>
      this.root.getByLabel(CONDITION_LABELS[conditionId]).setChecked(isSet),
    );
  }

  /** Reloads the page. `Preview.open` also takes a platform. */
  async selectPlatform(platform: PlatformName): Promise<void> {
    await this.expandAll();
    await Promise.all([
      this.page.waitForEvent("load"),
      this.root.getByLabel("Platform").selectOption(platform),
    ]);
    await this.waitUntilMounted();
  }

  /** Plays a motion to its end, faster than in real time. `pressButton` only starts it. */
  async playMotion(name: MotionName): Promise<void> {
    await this.pressButton(name);
    await this.finishMotion();
  }

  async selectRecording(csvText: string): Promise<void> {
    const input = this.root.getByLabel("Replay a CSV recording");
    await expect(input).toBeEnabled();
    await input.setInputFiles({
      name: "recording.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(csvText),
    });
  }

  /** Plays a recording until it ends or the app stops the sensor, faster than in real time. */
  async replayRecording(csvText: string): Promise<void> {
    await this.selectRecording(csvText);
    await expect(this.getStatus("Motion")).toContainText("Moving");
    await this.finishMotion();
  }

  private async finishMotion(): Promise<void> {
    while ((await this.getStatus("Motion").textContent())?.includes("Moving")) {
      await this.page.clock.fastForward(MOTION_STEP_MS);
    }
  }

  private async expandAll(): Promise<void> {
    if (await this.root.isHidden()) {
      await this.handle.click();
    }
    if (await this.root.getByLabel("Platform").isHidden()) {
      await this.root.getByText("More states").click();
    }
  }

  private async runExpanded(action: () => Promise<void>): Promise<void> {
    await this.expandAll();
    await action();
    if (await this.handle.isVisible()) {
      await this.handle.click();
    }
  }
}
