export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The in-app path that a tap opens, such as `projects/<id>`. */
  path: string;
  /** Adds an Undo button that opens this path. */
  undoPath?: string;
};

export type ScheduledNotification = LocalNotification & { timeMs: number };

export type NotificationGroup = 'invoiceReminders' | 'shiftAlerts';

/** iOS keeps 64 pending notifications in all. */
export const PENDING_NOTIFICATION_LIMITS: Record<NotificationGroup, number> = {
  invoiceReminders: 54,
  shiftAlerts: 10,
};

export type Notifications = {
  /** Replaces a shown notification with the same id. */
  show: (notification: LocalNotification) => Promise<void>;
  /** Makes `notifications` the only pending ones of `group`. */
  replaceScheduled: (
    group: NotificationGroup,
    notifications: ScheduledNotification[],
  ) => Promise<void>;
};
