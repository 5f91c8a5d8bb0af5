import type { FrameLocator, Locator, Page } from "@playwright/test";

import { INITIAL_SNAPSHOT, type PhoneSnapshot } from "../../dev/phone/snapshot";
import { SNAPSHOT_KEY } from "../../dev/phone/snapshotStore";
import type { TimeOfDay } from "../../src/models/alarm";
import type { SquatSession } from "../../src/models/session";
import {
  createAppState,
  type StateOverrides,
} from "../../test/fakes/factories";
import { createStorageEntries } from "../../test/fakes/storageEntries";
import { Panel } from "./Panel";

/** An hour before the factories' default alarm, so that it does not ring during a slow test. */
const DEFAULT_NOW = "2027-01-11T06:00:00.000Z";

interface PreviewOptions extends Partial<PhoneSnapshot> {
  /** The ISO 8601 instant from which the clock runs. */
  now?: string;
  state?: StateOverrides;
  history?: SquatSession[];
}

export class Preview {
  /** The iframe element, for screenshots and measurements. */
  readonly frame: Locator;
  readonly app: FrameLocator;
  readonly lockScreen: Locator;
  readonly notifications: Locator;
  readonly panel: Panel;

  constructor(private readonly page: Page) {
    this.frame = page.getByTitle("Phone");
    this.app = this.frame.contentFrame();
    this.lockScreen = this.app.getByRole("region", { name: "Lock screen" });
    this.notifications = this.lockScreen.getByRole("listitem");
    this.panel = new Panel(page);
  }

  /** Opens a new installation, or one past its first launch if `state` or `history` is given. */
  async open({
    now = DEFAULT_NOW,
    state,
    history,
    ...overrides
  }: PreviewOptions = {}): Promise<void> {
    const snapshot: PhoneSnapshot = {
      ...INITIAL_SNAPSHOT,
      ...((state || history) && {
        permission: "granted",
        storageEntries: createStorageEntries(createAppState(state), history),
      }),
      ...overrides,
    };
    await this.page.clock.install({ time: now });
    await this.page.addInitScript(
      ({ key, text }) => {
        // The script also runs on a reload, which must keep the saved snapshot.
        localStorage[key] ??= text;
      },
      { key: SNAPSHOT_KEY, text: JSON.stringify(snapshot) },
    );
    await this.page.goto("/");
    await this.panel.waitUntilMounted();
  }

  async reload(): Promise<void> {
    await this.page.reload();
    await this.panel.waitUntilMounted();
  }

  /** Types into the open time wheel. With the 12-hour clock, `hour` is 1-12 and the period stays. */
  async fillTimeWheel({ hour, minute }: TimeOfDay): Promise<void> {
    await this.app.getByRole("spinbutton", { name: "Hour" }).fill(String(hour));
    await this.app
      .getByRole("spinbutton", { name: "Minute" })
      .fill(String(minute));
  }
}
