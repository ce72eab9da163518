import * as fc from 'fast-check';

import { buildComment } from '../../../test/builders';
import { createThreadPhone, SESSION_ID } from '../../../test/commentThread';
import { fetchCommentPage, refetchNewestPage } from './commentsApi';

const PAGE_SIZE = 3;

const buildComments = (count: number) => Array.from({ length: count }, () => buildComment());

test('a refetched page holds exactly the loaded and the new comments, with the same cursor', async () => {
  const { account, comments } = await createThreadPhone({ pageSize: PAGE_SIZE });

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 10 }), fc.nat(10), async (oldCount, newCount) => {
      comments.splice(0, comments.length, ...buildComments(oldCount));
      const loadedPage = await fetchCommentPage(account.client, SESSION_ID);
      const newComments = buildComments(newCount);
      comments.push(...newComments);

      expect(await refetchNewestPage(account.client, SESSION_ID, loadedPage)).toEqual({
        comments: [...loadedPage.comments, ...newComments],
        olderCursor: loadedPage.olderCursor,
        commentCount: oldCount + newCount,
      });
    }),
    { seed: 20270110 },
  );
});

test('a refetch stops at the first older comment when the boundary’s author is blocked', async () => {
  const { account } = await createThreadPhone({
    pageSize: PAGE_SIZE,
    comments: [...buildComments(20), buildComment({ authorId: 'kim' }), ...buildComments(2)],
  });
  const loadedPage = await fetchCommentPage(account.client, SESSION_ID);
  await account.client.post('/user-blocks', { userId: 'kim' });

  const page = await refetchNewestPage(account.client, SESSION_ID, loadedPage);

  expect(page.comments.map(({ authorId }) => authorId)).toEqual(['sofia', 'sofia', 'sofia']);
});
