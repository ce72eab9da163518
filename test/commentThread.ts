import type { FakeServer } from '../dev/fakeServer/fakeServer';
import type { FakeRequest } from '../dev/fakeServer/router';
import type { Comment, UserBlock } from '../src/domain/models';
import { buildComment, buildSession } from './builders';
import { createTestPhone, type TestPhoneOptions } from './testPhone';

export const SESSION_ID = 'legs';
export const THREAD_PATH = `sessions/${SESSION_ID}/comments`;
export const LIST_ROUTE = 'GET /sessions/:id/comments';
export const POST_ROUTE = 'POST /sessions/:id/comments';

/** Adds the comment and block routes for one thread. `comments` is oldest first. */
function addCommentRoutes(server: FakeServer, comments: Comment[], pageSize: number) {
  const blocks = new Map<string, UserBlock>();
  const countVisible = () => comments.filter(({ status }) => status === 'visible').length;

  function listComments({ params }: FakeRequest) {
    const candidates = comments
      .slice(0, params.before ? Number(params.before) : undefined)
      .filter(({ authorId }) => !blocks.has(authorId ?? ''));
    const page = candidates.slice(-pageSize);
    const hasOlder = candidates.length > pageSize;
    const olderCursor = hasOlder ? String(comments.findIndex((item) => item === page[0])) : null;
    return { body: { comments: page, olderCursor, commentCount: countVisible() } };
  }

  function storeComment({ body }: FakeRequest) {
    const { id, text } = body as Pick<Comment, 'id' | 'text'>;
    const authorName = server.records.list('profiles')[0]?.displayName;
    if (!comments.some((comment) => comment.id === id)) {
      comments.push(buildComment({ id, text, authorId: server.state.user.id, authorName }));
    }
    return { body: comments.find((comment) => comment.id === id) };
  }

  const addUpdateRoute = (route: string, fields: Partial<Comment>) =>
    server.addRoute(route, ({ params }) => {
      Object.assign(comments.find(({ id }) => id === params.id) ?? {}, fields);
      return { status: 204 };
    });

  server.addRoute(LIST_ROUTE, listComments);
  server.addRoute(POST_ROUTE, storeComment);
  addUpdateRoute('DELETE /comments/:id', { status: 'deleted', text: '' });
  addUpdateRoute('POST /comments/:id/hide', { status: 'hidden', text: '' });
  addUpdateRoute('POST /comments/:id/report', { isReportedByMe: true });
  server.addRoute('GET /sessions/:id', () => ({
    body: { ...server.state.catalogue.sessions[0], chapters: [], commentCount: countVisible() },
  }));
  server.addRoute('GET /user-blocks', () => ({ body: [...blocks.values()] }));
  server.addRoute('POST /user-blocks', ({ body }) => {
    const { userId } = body as Pick<UserBlock, 'userId'>;
    const displayName = comments.find(({ authorId }) => authorId === userId)?.authorName ?? '';
    blocks.set(userId, { userId, displayName, createdAt: new Date().toISOString() });
    return { status: 201, body: blocks.get(userId) };
  });
  server.addRoute('DELETE /user-blocks/:id', ({ params }) => {
    blocks.delete(params.id ?? '');
    return { status: 204 };
  });

  return { blocks, listComments, storeComment };
}

export interface ThreadOptions extends TestPhoneOptions {
  comments?: Comment[];
  pageSize?: number;
}

/** A signed-in phone whose fake server has one session with a thread. */
export async function createThreadPhone({
  comments = [],
  pageSize = 30,
  ...options
}: ThreadOptions = {}) {
  const phone = createTestPhone({ sessions: [buildSession({ id: SESSION_ID })], ...options });
  const routes = addCommentRoutes(phone.server, comments, pageSize);
  const account = await phone.signIn();
  const publishChange = () =>
    phone.server.publishEvent({ type: 'commentsChanged', sessionId: SESSION_ID });
  return { ...phone, ...routes, account, comments, publishChange };
}
