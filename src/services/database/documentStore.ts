import { createEmitter, type Unsubscribe } from '../emitter';
import type { Database } from './database';

/** A typed name for JSON documents that stay on this phone and are never synced. */
export interface Collection<Document> {
  name: string;
  /** `device` documents outlive sign-out; `account` documents are erased with the account's data. */
  scope: 'device' | 'account';
  /** Carries the document type; never set at run time. */
  documentType?: Document;
}

/** The key of a collection that holds a single document. */
export const SINGLE_KEY = 'single';

export interface DocumentStore {
  get<Document>(collection: Collection<Document>, key?: string): Promise<Document | null>;
  list<Document>(collection: Collection<Document>): Promise<Document[]>;
  put<Document>(collection: Collection<Document>, document: Document, key?: string): Promise<void>;
  remove(collection: Collection<unknown>, key?: string): Promise<void>;
  subscribe(listener: (collectionName: string) => unknown): Unsubscribe;
}

export function createDocumentStore(database: Database): DocumentStore {
  const changes = createEmitter<string>();

  async function selectDocuments<Document>(condition: string, parameters: string[]) {
    const rows = await database.selectAll<{ body: string }>(
      `SELECT body FROM documents WHERE ${condition} ORDER BY key`,
      parameters,
    );
    return rows.map((row) => JSON.parse(row.body) as Document);
  }

  async function writeDocument(collectionName: string, sql: string, parameters: string[]) {
    await database.runTransaction((transaction) =>
      transaction.run(sql, [collectionName, ...parameters]),
    );
    await changes.emit(collectionName);
  }

  return {
    async get<Document>({ name }: Collection<Document>, key = SINGLE_KEY) {
      const [document] = await selectDocuments<Document>('collection = ? AND key = ?', [name, key]);
      return document ?? null;
    },
    list: ({ name }) => selectDocuments('collection = ?', [name]),
    put: ({ name }, document, key = SINGLE_KEY) =>
      writeDocument(name, 'INSERT OR REPLACE INTO documents VALUES (?, ?, ?)', [
        key,
        JSON.stringify(document),
      ]),
    remove: ({ name }, key = SINGLE_KEY) =>
      writeDocument(name, 'DELETE FROM documents WHERE collection = ? AND key = ?', [key]),
    subscribe: changes.subscribe,
  };
}
