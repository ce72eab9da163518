import { act, screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply } from '../../../dev/fakeServer/router';
import {
  createThreadPhone,
  POST_ROUTE,
  SESSION_ID,
  THREAD_PATH,
  type ThreadOptions,
} from '../../../test/commentThread';
import { launchApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

async function renderComposer(options?: ThreadOptions, path = THREAD_PATH) {
  const phone = await createThreadPhone(options);
  launchApp(phone, path);
  return phone;
}

async function postText(text: string) {
  await fillField('Your comment', text);
  await pressButton('Post comment');
}

/** Posts `text`, which the server stores although its reply never arrives. */
async function postWithLostReply(text: string) {
  const phone = await renderComposer();
  phone.server.addRoute(POST_ROUTE, (request) => {
    phone.storeComment(request);
    return 'unreachable';
  });
  await postText(text);
  await screen.findByText(/We can’t reach Fernwell/);
  phone.server.addRoute(POST_ROUTE, phone.storeComment);
  return phone;
}

const waitForDraft = (text: string) =>
  waitFor(() => expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(text));

test('a posted comment is trimmed, joins the thread and leaves the composer', async () => {
  const { comments } = await renderComposer();

  await postText('  Loved it  ');

  await screen.findByText('Loved it');
  await waitForDraft('');
  expect(comments).toMatchObject([{ text: 'Loved it' }]);
});

test('1,001 characters are blocked with a length message', async () => {
  const { comments } = await renderComposer();

  await postText('a'.repeat(1001));

  await screen.findByText('Keep it to 1,000 characters or fewer.');
  await screen.findByRole('button', { name: 'Post comment' });
  expect(comments).toEqual([]);
});

test('the rate limit shows its message and keeps the text', async () => {
  const { server } = await renderComposer();
  server.addRoute(POST_ROUTE, () => buildErrorReply(429, 'rate_limited', 'Try in a moment.'));

  await postText('One more');

  await screen.findByText('Try in a moment.');
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('One more');
});

test('a retry after a lost reply posts once', async () => {
  const { comments } = await postWithLostReply('Loved it');

  await pressButton('Post comment');

  await waitForDraft('');
  expect(comments).toHaveLength(1);
});

test('text edited after a lost reply is kept and can be posted', async () => {
  const { comments } = await postWithLostReply('Loved it');

  await postText('Loved it, twice');
  await screen.findByText(/Your earlier version was posted/);
  await pressButton('Post comment');

  await waitForDraft('');
  expect(comments).toMatchObject([{ text: 'Loved it' }, { text: 'Loved it, twice' }]);
});

test('the live arrival of a post whose reply was lost clears the composer', async () => {
  const { publishChange } = await postWithLostReply('Loved it');

  act(publishChange);

  await waitForDraft('');
  expect(screen.queryByText(/We can’t reach Fernwell/)).toBeNull();
});

test('a draft survives leaving the screen', async () => {
  await renderComposer({}, `sessions/${SESSION_ID}`);
  await pressButton('Comments');
  await fillField('Your comment', 'Half a thou');

  await pressButton('Back');
  await pressButton('Comments');

  expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('Half a thou');
});

test('Session detail’s count follows a post', async () => {
  await renderComposer({}, `sessions/${SESSION_ID}`);
  await pressButton('Comments');
  await postText('Loved it');
  await screen.findByRole('heading', { name: '1 comment' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
});

test('a first comment is posted under the name that she is asked for', async () => {
  const { comments } = await renderComposer({ profile: { displayName: 'Member' } });

  await postText('Hello');
  await fillField('Display name', ' Nour ');
  await pressButton('Save and post');

  await waitFor(() => expect(comments).toMatchObject([{ authorName: 'Nour', text: 'Hello' }]));
});

test('nothing is posted while the new name cannot sync', async () => {
  const { comments, server } = await renderComposer({ profile: { displayName: 'Member' } });
  server.addRoute('POST /sync', () => 'unreachable');

  await postText('Hello');
  await fillField('Display name', 'Nour');
  await pressButton('Save and post');

  await screen.findByText(/We can’t reach Fernwell/);
  expect(comments).toEqual([]);
});

test('a note that cannot sync does not block a post', async () => {
  const phone = await createThreadPhone();
  await phone.account.records.save('sessionNotes', [{ id: SESSION_ID, text: '6 kg' }]);
  phone.server.addRoute('POST /sync', () => buildErrorReply(500, 'server_error'));
  launchApp(phone, THREAD_PATH);

  await postText('Hello');

  await waitFor(() => expect(phone.comments).toMatchObject([{ text: 'Hello' }]));
});
