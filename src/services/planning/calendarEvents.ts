import { addMinutes } from 'date-fns/addMinutes';

import type { CatalogueIndex } from '../../domain/catalogue';
import { getDisplayMinutes } from '../../domain/durations';
import type { PlannedSession, Session } from '../../domain/models';
import type { AppServices } from '../appServices';
import type { Collection, DocumentStore } from '../database/documentStore';
import type { Calendar, CalendarEvent } from '../device/calendar';
import { planningMutex } from './planningMutex';

/** A plan's tie to this phone's calendar. It is never synced. */
interface CalendarLink {
  planId: string;
  /** The plan's "Add to calendar" switch. A disabled link lasts until its event is deleted. */
  isEnabled: boolean;
  /** The event as last written; null until it has been created. */
  event: (CalendarEvent & { id: string }) | null;
}

/** Keyed by plan id. */
export const CALENDAR_LINKS: Collection<CalendarLink> = { name: 'calendarLinks', scope: 'account' };

function createEvent(plan: PlannedSession, session: Session): CalendarEvent {
  return {
    title: `Fernwell: ${session.title}`,
    startsAt: plan.at,
    endsAt: addMinutes(new Date(plan.at), getDisplayMinutes(session.durationSec)).toISOString(),
    url: `fernwell://sessions/${session.id}`,
  };
}

function isSameEvent(first: CalendarEvent, second: CalendarEvent): boolean {
  return (
    first.title === second.title &&
    first.startsAt === second.startsAt &&
    first.endsAt === second.endsAt
  );
}

/** Stores the "Add to calendar" switch of `planIds`; the next reconciliation applies it. */
export function setCalendarLinks(
  documents: DocumentStore,
  planIds: readonly string[],
  isEnabled: boolean,
): Promise<void> {
  return planningMutex.runExclusive(async () => {
    const links = new Map(
      (await documents.list(CALENDAR_LINKS)).map((link) => [link.planId, link]),
    );
    for (const planId of planIds) {
      const link = links.get(planId) ?? { planId, isEnabled: false, event: null };
      if (link.isEnabled === isEnabled) continue;
      await documents.put(CALENDAR_LINKS, { ...link, isEnabled }, planId);
    }
  });
}

async function removeLink(calendar: Calendar, documents: DocumentStore, link: CalendarLink) {
  if (link.event) await calendar.deleteEvent(link.event.id);
  await documents.remove(CALENDAR_LINKS, link.planId);
}

async function writeEvent(
  calendar: Calendar,
  documents: DocumentStore,
  link: CalendarLink,
  event: CalendarEvent,
) {
  const id = await calendar.saveEvent(event, link.event?.id);
  try {
    await documents.put(CALENDAR_LINKS, { ...link, event: { ...event, id } }, link.planId);
  } catch (error) {
    // A sign-out closes the database; an event whose id is not stored could never be removed.
    if (id !== link.event?.id) await calendar.deleteEvent(id);
    throw error;
  }
}

interface CalendarReconciliation {
  calendar: Calendar;
  documents: DocumentStore;
  plans: readonly PlannedSession[];
  catalogue: CatalogueIndex;
  now: Date;
}

/**
 * Creates, moves and deletes events until they match `plans`. The caller holds `planningMutex`.
 * Resolves with the ids of the plans whose event failed; their links stay for the next run.
 */
export async function reconcileCalendar(options: CalendarReconciliation): Promise<string[]> {
  const { calendar, documents, plans, catalogue, now } = options;
  const links = await documents.list(CALENDAR_LINKS);
  if (links.length === 0 || !(await calendar.hasPermission())) return [];
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));

  async function reconcileLink(link: CalendarLink) {
    const plan = plansById.get(link.planId);
    if (!plan || !link.isEnabled) return removeLink(calendar, documents, link);
    const session = catalogue.sessionsById.get(plan.sessionId);
    if (!session) return;
    const event = createEvent(plan, session);
    const isWriteNeeded = link.event ? !isSameEvent(link.event, event) : new Date(plan.at) > now;
    if (isWriteNeeded) await writeEvent(calendar, documents, link, event);
  }

  const failedPlanIds: string[] = [];
  for (const link of links) await reconcileLink(link).catch(() => failedPlanIds.push(link.planId));
  return failedPlanIds;
}

/** Deletes an account's events. One that cannot be deleted, as without permission, is skipped. */
export function removeCalendarEvents(
  { calendar }: Pick<AppServices, 'calendar'>,
  documents: DocumentStore,
): Promise<void> {
  return planningMutex.runExclusive(async () => {
    const links = await documents.list(CALENDAR_LINKS);
    await Promise.allSettled(links.map((link) => removeLink(calendar, documents, link)));
  });
}
