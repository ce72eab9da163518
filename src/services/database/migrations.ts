/**
 * A database's schema version is the number of migrations applied to it.
 * Append new migrations; never edit or remove a released one.
 */

const CREATE_DOCUMENTS = `
  CREATE TABLE documents (
    collection TEXT NOT NULL,
    key TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (collection, key)
  );`;

const CREATE_RECORDS = `
  CREATE TABLE records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    sync_status TEXT NOT NULL CHECK (sync_status IN ('synced', 'queued', 'rejected')),
    field_errors TEXT,
    PRIMARY KEY (type, id)
  );
  CREATE INDEX records_by_sync_status ON records (sync_status);
  CREATE TABLE sync_state (cursor INTEGER NOT NULL, sync_epoch TEXT);
  INSERT INTO sync_state VALUES (0, NULL);`;

export const DEVICE_MIGRATIONS: readonly string[] = [CREATE_DOCUMENTS];
export const ACCOUNT_MIGRATIONS: readonly string[] = [CREATE_DOCUMENTS + CREATE_RECORDS];
