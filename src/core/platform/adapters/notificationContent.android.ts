import {
  AndroidCategory,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from "react-native-notify-kit";

import type { NotificationText } from "../notifications";

const ICON_COLOR = "#4F47A8";

/** Opens MainActivity. */
export const LAUNCH_ACTION = { id: "default", launchActivity: "default" };

/** notify-kit parses a title and a body as HTML on Android. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, "&amp;")
    .replace(/</g, "&lt;")
    .replace(/>/g, "&gt;");
}

export function createNotificationContent(
  text: NotificationText,
  options: NotificationAndroid,
): Notification {
  return {
    title: escapeHtml(text.title),
    body: escapeHtml(text.body),
    android: {
      category: AndroidCategory.ALARM,
      color: ICON_COLOR,
      pressAction: LAUNCH_ACTION,
      smallIcon: "ic_notification",
      visibility: AndroidVisibility.PUBLIC,
      ...options,
    },
  };
}
