import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildErrorReply } from '../../../dev/fakeServer/router';
import { buildSession, buildComment } from '../../../test/builders';
import {
  createThreadPhone,
  LIST_ROUTE,
  SESSION_ID,
  THREAD_PATH,
  type ThreadOptions,
} from '../../../test/commentThread';
import { launchApp, renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import { COMMENT_PAGES } from '../../services/comments/commentStorage';

async function renderThread(options: ThreadOptions) {
  const phone = await createThreadPhone(options);
  launchApp(phone, THREAD_PATH);
  return phone;
}

async function runAction(itemLabel: string, confirmLabel: string) {
  await pressButton(/^Options for/);
  await pressButton(itemLabel);
  await pressButton(confirmLabel);
}

const buildNotes = (count: number) =>
  Array.from({ length: count }, (_, index) => buildComment({ text: `Note ${index + 1}` }));

describe('reading', () => {
  test('a coach’s comment carries a badge', async () => {
    await renderThread({ comments: [buildComment({ isCoach: true })] });

    expect(await screen.findByText('Coach')).toBeOnTheScreen();
  });

  test('a live comment displaces none of the loaded comments', async () => {
    const phone = await renderThread({ comments: buildNotes(6), pageSize: 2 });
    await pressButton('Show earlier comments');
    await screen.findByText('Note 3');

    phone.comments.push(buildComment({ text: 'Note 7' }));
    act(phone.publishChange);

    await screen.findByText('Note 7');
    expect(screen.getAllByText(/^Note/)).toHaveLength(5);
  });

  test('a hidden comment’s text leaves an older page', async () => {
    const oldest = buildComment({ text: 'Unkind' });
    const phone = await renderThread({ comments: [oldest, ...buildNotes(2)], pageSize: 2 });
    await pressButton('Show earlier comments');
    await screen.findByText('Unkind');

    Object.assign(oldest, { status: 'hidden', text: '' });
    act(phone.publishChange);

    await screen.findByText('comment hidden');
    expect(screen.queryByText('Unkind')).toBeNull();
  });

  test('a hidden comment’s text leaves the offline copy', async () => {
    const comment = buildComment({ text: 'Unkind' });
    const phone = await renderThread({ comments: [comment] });
    await screen.findByText('Unkind');

    Object.assign(comment, { status: 'hidden', text: '' });
    act(phone.publishChange);

    await waitFor(async () =>
      expect(await phone.account.documents.get(COMMENT_PAGES, SESSION_ID)).toMatchObject({
        comments: [{ text: '' }],
      }),
    );
  });

  test('a reconnection fetches the comments that were missed', async () => {
    const phone = await renderThread({ comments: buildNotes(1) });
    await screen.findByText('Note 1');

    phone.comments.push(buildComment({ text: 'Missed' }));
    act(() => phone.server.publishEvent({ type: 'ready' }));

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  test.each([
    ['an empty thread', 0, 'No comments yet'],
    ['a thread with comments', 1, 'Note 1'],
  ])('pulling refreshes %s', async (_description, commentCount, loadedText) => {
    const phone = await renderThread({ comments: buildNotes(commentCount) });
    await screen.findByText(loadedText);
    phone.comments.push(buildComment({ text: 'Missed' }));

    await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  test('offline, the stored page is readable and posting is disabled', async () => {
    const phone = await createThreadPhone();
    const page = { sessionId: SESSION_ID, comments: buildNotes(1), olderCursor: null };
    await phone.account.documents.put(COMMENT_PAGES, { ...page, commentCount: 1 }, SESSION_ID);
    phone.isOffline.set(true);
    launchApp(phone, THREAD_PATH);

    await fillField('Your comment', 'Hello');

    expect(await screen.findByText('Note 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post comment' })).toBeDisabled();
  });

  test('Retry loads a thread whose request failed', async () => {
    const phone = await createThreadPhone({ comments: buildNotes(1) });
    phone.server.addRoute(LIST_ROUTE, () => buildErrorReply(500, 'server_error'));
    launchApp(phone, THREAD_PATH);
    await screen.findByText('We couldn’t load the comments');

    phone.server.addRoute(LIST_ROUTE, phone.listComments);
    await pressButton('Retry');

    expect(await screen.findByText('Note 1')).toBeOnTheScreen();
  });
});

describe('access', () => {
  test('a visitor is invited to create an account', async () => {
    await renderApp({ path: THREAD_PATH, isSignedIn: false });

    expect(await screen.findByText('Join the conversation')).toBeOnTheScreen();
  });

  test('a lapsed member reads, with Subscribe in place of the composer', async () => {
    await renderThread({
      comments: buildNotes(1),
      entitlement: { status: 'expired', isTrialAvailable: false },
    });

    await screen.findByRole('button', { name: 'Subscribe' });
    expect(screen.getByText('Note 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your comment')).toBeNull();
  });

  test('a withdrawn session’s thread is closed', async () => {
    await renderThread({ sessions: [buildSession({ id: SESSION_ID, published: false })] });

    expect(await screen.findByText(/its comments are closed/)).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  test('a deleted comment shows "comment removed"', async () => {
    await renderThread({ comments: [buildComment({ authorId: 'user' })] });

    await runAction('Delete comment', 'Delete');

    expect(await screen.findByText('comment removed')).toBeOnTheScreen();
  });

  test('a failed deletion is shown and keeps the comment', async () => {
    const phone = await renderThread({
      comments: [buildComment({ authorId: 'user', text: 'Hi' })],
    });
    phone.server.addRoute('DELETE /comments/:id', () => 'unreachable');

    await runAction('Delete comment', 'Delete');

    await screen.findByText(/We can’t reach Fernwell/);
    expect(screen.getByText('Hi')).toBeOnTheScreen();
  });

  test('a reported comment is marked', async () => {
    await renderThread({ comments: [buildComment()] });

    await runAction('Report comment', 'Report');

    expect(await screen.findByText('Reported')).toBeOnTheScreen();
  });

  test('a coach hides a comment', async () => {
    await renderThread({ comments: [buildComment()], role: 'coach' });

    await runAction('Hide comment', 'Hide');

    expect(await screen.findByText('comment hidden')).toBeOnTheScreen();
  });

  test('blocking removes the author from another thread’s offline copy', async () => {
    const phone = await createThreadPhone({ comments: [buildComment()] });
    const { documents } = phone.account;
    const page = { sessionId: 'arms', comments: [buildComment()], olderCursor: null };
    await documents.put(COMMENT_PAGES, { ...page, commentCount: 1 }, 'arms');
    launchApp(phone, THREAD_PATH);

    await runAction('Block Sofia', 'Block');

    await screen.findByText('Sofia is blocked');
    expect(await documents.get(COMMENT_PAGES, 'arms')).toMatchObject({ comments: [] });
  });
});
