import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { PlannedSession } from '../../src/domain/models';
import { findSession, syncRecords, type Member } from './members';
import { findProgram } from './programs';

/** Wednesday 13 January 2027, 10:00 in Paris. */
const PLANNER_NOW = '2027-01-13T09:00:00.000Z';

const RECORD_FIELDS = { updatedAt: '2027-01-01T09:00:00.000Z', deletedAt: null };

/** Starts the page's clock at `PLANNER_NOW`, from where it runs normally. */
export const setPlannerClock = (page: Page) => page.clock.setSystemTime(PLANNER_NOW);

export async function createPlan(
  title: string,
  at: string,
  fields: Partial<PlannedSession> = {},
): Promise<PlannedSession> {
  return {
    ...RECORD_FIELDS,
    id: randomUUID(),
    sessionId: (await findSession(title)).id,
    programId: null,
    at,
    reminderMin: 0,
    status: 'planned',
    ...fields,
  };
}

/** Resolves with the program's id. */
export async function enrollInProgram(member: Member, title: string): Promise<string> {
  const program = await findProgram(title);
  const startedAt = RECORD_FIELDS.updatedAt;
  await syncRecords(member, {
    enrollments: [{ ...RECORD_FIELDS, id: program.id, startedAt, status: 'active' }],
  });
  return program.id;
}

export async function listServerPlans(member: Member): Promise<PlannedSession[]> {
  const { plannedSessions = [] } = await syncRecords(member);
  return plannedSessions.filter((plan): plan is PlannedSession => plan.deletedAt === null);
}

export const getPlanCard = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}, \\d\\d:\\d\\d`) });

export async function swipePlanCard(page: Page, title: string): Promise<void> {
  const card = getPlanCard(page, title);
  await card.hover();
  const box = await card.boundingBox();
  if (!box) throw new Error(`The plan card with title "${title}" is not visible`);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 10, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 10, y, { steps: 12 });
  await page.mouse.up();
}
