import type { PermissionStatus } from "../platform/notifications";
import type { Services, SystemSettingId } from "../platform/services";

export type PermissionId = SystemSettingId | "notifications";
export type RingProblem = PermissionId | "scheduling";

export interface Permissions {
  notificationStatus: PermissionStatus;
  /** Every setting that this phone has, notifications first. */
  checks: { id: PermissionId; isAllowed: boolean }[];
}

const BLOCKING_PROBLEMS: RingProblem[] = [
  "notifications",
  "exactAlarms",
  "scheduling",
];

export async function readPermissions({
  scheduler,
  systemSettings,
}: Services): Promise<Permissions> {
  const [notificationStatus, statuses] = await Promise.all([
    scheduler.permissionStatus(),
    systemSettings.getStatuses(),
  ]);
  return {
    notificationStatus,
    checks: [
      { id: "notifications", isAllowed: notificationStatus === "granted" },
      ...statuses,
    ],
  };
}

/** Whether `problem` would stop a ring. The others only make one less prominent or less certain. */
export function isBlocking(problem: RingProblem): boolean {
  return BLOCKING_PROBLEMS.includes(problem);
}

/** Whether the system can still show its own prompt for `id`. */
export function canShowPrompt(
  permissions: Permissions | null,
  id: PermissionId,
): boolean {
  return (
    id === "notifications" && permissions?.notificationStatus === "undetermined"
  );
}
