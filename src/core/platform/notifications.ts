export type PermissionStatus = "granted" | "denied" | "undetermined";

/**
 * `ring` is a full-screen alarm notification with a bundled sound.
 * `wakeUpCheck` is the "Still awake?" prompt, with the system's default sound.
 */
export type NotificationKind = "ring" | "wakeUpCheck";

/** Translated plain text. An adapter escapes it where the platform parses markup. */
export interface NotificationText {
  title: string;
  body: string;
  /** The name of the Android channel in the system settings. */
  channelName: string;
}

export interface NotificationPayload extends NotificationText {
  kind: NotificationKind;
  /** Shared by a main notification and its follow-ups. */
  group: string;
  /** When the group starts, or started, to ring. */
  dueAtMs: number;
  /** JSON from which the source alarm or timer is restored if its stored record is corrupt. */
  backup: string;
}

export interface ScheduledNotification {
  id: string;
  fireAtMs: number;
  /** A bundled sound's id, or null for the system's default sound. */
  soundId: string | null;
  payload: NotificationPayload;
}

export type NotificationRecord = Pick<ScheduledNotification, "id" | "payload">;

export interface NotificationScheduler {
  /** The largest number of notifications that the app may keep pending. */
  readonly pendingLimit: number;
  /** Replaces a pending notification with the same id. Rejects unless `fireAtMs` is in the future. */
  schedule(
    id: string,
    fireAtMs: number,
    soundId: string | null,
    payload: NotificationPayload,
  ): Promise<void>;
  /** Cancels a pending notification. */
  cancel(id: string): Promise<void>;
  /** Cancels the group's pending notifications and dismisses its delivered ones. */
  cancelAll(group: string): Promise<void>;
  getPending(): Promise<NotificationRecord[]>;
  /** Lists notifications from `schedule` that have fired and are still displayed. */
  getDelivered(): Promise<NotificationRecord[]>;
  /** Removes a delivered notification, which also stops its sound. */
  dismiss(id: string): Promise<void>;
  /**
   * Stores what Android rings between a reboot and the first unlock, when the
   * app cannot run. `notifications` is sorted by `fireAtMs`. No effect on iOS.
   */
  saveDirectBootSchedule(notifications: ScheduledNotification[]): Promise<void>;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Calls `listener` on a delivery, press or dismissal while the app is in the foreground. */
  subscribe(listener: () => void): () => void;
}
