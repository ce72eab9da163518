import type { Reminder } from '../../domain/planReminders';
import type { PlanTarget } from '../../domain/plans';
import type { Unsubscribe } from '../emitter';

/** The phone's local notifications. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt only when permission is undecided. Resolves with true when granted. */
  requestPermission(): Promise<boolean>;
  /** Makes `reminders` the only pending notifications. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports each tapped reminder once, including the one that launched the app. */
  addOpenListener(listener: (target: PlanTarget) => void): Unsubscribe;
}
