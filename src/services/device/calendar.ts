export interface CalendarEvent {
  title: string;
  /** ISO 8601 instants. */
  startsAt: string;
  endsAt: string;
  /** The deep link that opens the session. */
  url: string;
}

/** The phone's calendar. The event methods reject while permission is missing. */
export interface Calendar {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt only when permission is undecided. Resolves with true when granted. */
  requestPermission(): Promise<boolean>;
  /** Updates the event `eventId`, or creates one when it is missing. Resolves with the event's id. */
  saveEvent(event: CalendarEvent, eventId?: string): Promise<string>;
  /** Resolves as well when the event no longer exists. */
  deleteEvent(eventId: string): Promise<void>;
}
