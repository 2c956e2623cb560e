import type { Instant } from '@timesheet/core/time/instants';

export interface Reminder {
  /** Includes the time, so that a moved reminder is a new one. */
  id: string;
  at: Instant;
  /** After this it is no longer worth showing. */
  until: Instant;
  title: string;
  body: string;
  /** The address that a tap opens, such as `/app/hours`. */
  path: string;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  permission: () => Promise<NotificationPermission>;
  /** Shows the system's question. Call it from a tap. */
  askPermission: () => Promise<unknown>;
  /** Makes these the only reminders, pending or on show. Without permission none fires. */
  replace: (reminders: Reminder[]) => Promise<void>;
  /** Reports each tap, and the one that started the app. Returns the way to stop. */
  onOpen: (open: (path: string) => void) => () => void;
}
