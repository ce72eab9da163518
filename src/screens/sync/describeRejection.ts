import { toCalendarDate } from '../../domain/calendarDates';
import type { CatalogueIndex } from '../../domain/catalogue';
import { formatLongDate } from '../../domain/dateFormats';
import type { RecordRejection } from '../../domain/records';
import type { StackParams } from '../../navigation/types';

type Route = {
  [Name in keyof StackParams]: [name: Name, params: StackParams[Name]];
}[keyof StackParams];

export interface RejectionDescription {
  kind: string;
  title: string;
  /** The screen that edits the record; absent when the record has nothing to edit. */
  editRoute?: Route;
  canDelete: boolean;
}

const FIELD_LABELS: Record<string, string> = {
  activeSec: 'Active time',
  armCm: 'Arm',
  at: 'Date and time',
  birthDate: 'Birth date',
  calories: 'Calories',
  chestCm: 'Chest',
  date: 'Date',
  displayName: 'Name',
  dueDate: 'Due date',
  feeling: 'Feeling',
  hipsCm: 'Hips',
  loadsKg: 'Loads',
  medicalClearanceDate: 'Postnatal check',
  note: 'Note',
  rework: 'Exercise to rework',
  thighCm: 'Thigh',
  waistCm: 'Waist',
  weightKg: 'Weight',
};

/** The server's messages, each prefixed with its field's label when the user knows that field. */
export function listCorrections({ fieldErrors }: RecordRejection): string[] {
  return Object.entries(fieldErrors).flatMap(([field, messages]) =>
    messages.map((message) =>
      FIELD_LABELS[field] ? `${FIELD_LABELS[field]}: ${message}` : message,
    ),
  );
}

export function describeRejection(
  { type, record }: RecordRejection,
  catalogue: CatalogueIndex | undefined,
): RejectionDescription {
  const getSessionTitle = (sessionId: string) =>
    catalogue?.sessionsById.get(sessionId)?.title ?? 'Session';
  const { id } = record;
  switch (type) {
    case 'workoutLogs':
      return {
        kind: 'History',
        title: getSessionTitle(record.sessionId),
        editRoute: ['WorkoutLog', { logId: id }],
        canDelete: true,
      };
    case 'favourites':
      return { kind: 'Favourite', title: getSessionTitle(id), canDelete: true };
    case 'sessionNotes':
      return {
        kind: 'Note',
        title: getSessionTitle(id),
        editRoute: ['SessionDetail', { sessionId: id }],
        canDelete: true,
      };
    case 'enrollments':
      return {
        kind: 'Program',
        title: catalogue?.programsById.get(id)?.title ?? 'Program',
        canDelete: true,
      };
    case 'plannedSessions':
      return {
        kind: 'Plan',
        title: getSessionTitle(record.sessionId),
        editRoute: ['Planner', { date: toCalendarDate(record.at) }],
        canDelete: true,
      };
    case 'measurements':
      return {
        kind: 'Measurement',
        title: formatLongDate(record.date),
        editRoute: ['MeasurementForm', { measurementId: id }],
        canDelete: true,
      };
    case 'profiles':
      return {
        kind: 'Profile',
        title: 'Your details',
        editRoute: ['EditProfile', undefined],
        canDelete: false,
      };
    case 'stages':
      return {
        kind: 'Profile',
        title: 'Your stage',
        editRoute: ['Stage', undefined],
        canDelete: false,
      };
  }
}
