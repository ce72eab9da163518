import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '../../src/domain/calendarDates';
import type { Program } from '../../src/domain/models';
import { buildWorkoutLog } from '../../test/builders';
import { getCatalogue, syncRecords, type Member } from './members';

/** The calendar date `dayOffset` days from today in the browser's time zone, Europe/Paris. */
export function getDateFromToday(dayOffset: number): string {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Paris' });
  return addCalendarDays(today, dayOffset);
}

export async function findProgram(title: string): Promise<Program> {
  const program = (await getCatalogue()).programs.find((candidate) => candidate.title === title);
  if (!program) throw new Error(`The catalogue has no program with title "${title}"`);
  return program;
}

/** Enrolls `member` an hour ago, with a completed log for each of `completedSessionIds`. */
export async function enrollMember(
  member: Member,
  program: Program,
  completedSessionIds: string[] = [],
): Promise<void> {
  const startedAt = new Date(Date.now() - 3_600_000).toISOString();
  const recordFields = { startedAt, updatedAt: startedAt, deletedAt: null };
  await syncRecords(member, {
    enrollments: [{ ...recordFields, id: program.id, status: 'active' }],
    workoutLogs: completedSessionIds.map((sessionId) =>
      buildWorkoutLog({ ...recordFields, id: randomUUID(), sessionId }),
    ),
  });
}
