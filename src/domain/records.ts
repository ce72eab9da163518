import type { SyncChanges, Tombstone } from './models';

/** A key of the sync protocol's `changes`, such as `workoutLogs`. */
export type RecordType = keyof SyncChanges;

export type RecordVersion<Type extends RecordType = RecordType> = NonNullable<
  SyncChanges[Type]
>[number];

export type LiveRecord<Type extends RecordType> = Exclude<RecordVersion<Type>, Tombstone>;

/** A record as a caller writes it; the store adds the timestamps. */
export type RecordInput<Type extends RecordType> = Omit<
  LiveRecord<Type>,
  'updatedAt' | 'deletedAt'
> & { id: string };

export type FieldErrors = Record<string, string[]>;

/** A local record that the server refused. It stays on the phone until it is edited or deleted. */
export type RecordRejection = {
  [Type in RecordType]: { type: Type; record: LiveRecord<Type>; fieldErrors: FieldErrors };
}[RecordType];

/** Stamps an edit later than the version it replaces, so a wrong clock cannot freeze a record. */
export function getEditTimeMs(nowMs: number, previousUpdatedAtMs: number | undefined): number {
  return previousUpdatedAtMs === undefined ? nowMs : Math.max(nowMs, previousUpdatedAtMs + 1);
}
