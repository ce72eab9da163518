import type { Page } from '@playwright/test';

import type { Catalogue, SessionDetail } from '../../src/domain/models';
import { API_URL } from './environment';

/** `pending` never settles, which shows a loading state; `failed` shows an error state. */
export type Outcome = 'pending' | 'failed';

const UNBROKEN_WORD = 'Beckenbodenrückbildungsgymnastikstunde';

/** Returns `length` characters that include a word wider than a 320-point screen. */
export function createLongText(length: number): string {
  const sentence = `${UNBROKEN_WORD} with slow breathing for the whole body. `;
  return sentence.repeat(Math.ceil(length / sentence.length)).slice(0, length);
}

/** Gives `outcome` to the API requests that match `pathGlob`, such as "/sessions/*". */
export async function stubApiRequests(
  page: Page,
  pathGlob: string,
  outcome: Outcome,
): Promise<void> {
  await page.route(API_URL + pathGlob, async (route) => {
    if (outcome === 'pending') return;
    await route.fulfill({
      status: 500,
      json: { code: 'server_error', message: 'Something went wrong on our side.' },
    });
  });
}

/**
 * From the next page load, gives `outcome` to the SQLite statements whose first parameter is
 * `name`, a record type or a document collection. A pending statement also blocks the later ones
 * on its database, and the app shows no screen while a read of its launch data is pending.
 */
export async function stubSqliteReads(page: Page, name: string, outcome: Outcome): Promise<void> {
  await page.addInitScript(
    (stub) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (this: Worker, message) {
        if (message.data?.bindParams?.[0] !== stub.name) postMessage.call(this, message);
        else if (stub.outcome === 'failed') {
          const data = { id: message.id, error: 'disk I/O error' };
          this.dispatchEvent(new MessageEvent('message', { data }));
        }
      };
    },
    { name, outcome },
  );
}

/** Replaces the catalogue's text with text at the server's limits. Call it before the first load. */
export async function lengthenCatalogueText(page: Page): Promise<void> {
  const itemText = { title: createLongText(80), description: createLongText(1000) };
  const coachText = { coachName: createLongText(60), coachQualifications: createLongText(200) };
  const chapterText = { exerciseName: createLongText(60), cue: createLongText(200) };

  await rewriteReplies<Catalogue>(page, '/catalogue', ({ sessions, programs }) => ({
    sessions: sessions.map((session) => ({ ...session, ...itemText, ...coachText })),
    programs: programs.map((program) => ({ ...program, ...itemText })),
  }));
  await rewriteReplies<SessionDetail>(page, '/sessions/*', (session) => ({
    ...session,
    ...itemText,
    ...coachText,
    chapters: session.chapters.map((chapter) => ({ ...chapter, ...chapterText })),
  }));
}

/** Passes the body of each 200 reply that matches `pathGlob` through `rewrite`. */
export async function rewriteReplies<Body>(
  page: Page,
  pathGlob: string,
  rewrite: (body: Body) => Body,
): Promise<void> {
  await page.route(API_URL + pathGlob, async (route) => {
    const response = await route.fetch();
    const json = response.status() === 200 ? rewrite(await response.json()) : undefined;
    await route.fulfill({ response, json });
  });
}
