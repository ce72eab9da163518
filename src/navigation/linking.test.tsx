import { screen } from '@testing-library/react-native';

import { buildWorkoutLog } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import type { SyncRequest } from '../domain/models';
import { routes } from './routes';

test.each([
  ['no-such-screen', /^Hello|^Good /],
  ['programs/unknown', 'This program is no longer available'],
  ['sessions/unknown', 'We can’t find this session'],
  ['logs/unknown', 'This entry is gone'],
  ['measurement?measurementId=unknown', 'This entry is no longer here'],
  ['progress?tab=unknown', 'Your first session starts here'],
  ['planner?date=2027-02-30', 'Nothing planned yet'],
  ['planner?date=9999-12-31', 'Nothing planned yet'],
  ['planner?date=2027-01-01&date=2027-01-02', 'Nothing planned yet'],
  ['sessions/%E0%A4%A', /^Hello|^Good /],
])('the link %s opens a usable screen', async (path, expectedText) => {
  await renderApp({ path });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a visitor's link to a members' screen opens Home", async () => {
  await renderApp({ path: 'delete-account', isSignedIn: false });
  expect(await screen.findByText('Unlock every session')).toBeOnTheScreen();
});

function failFavouritesRender() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(routes.Favourites, 'getComponent').mockReturnValue(() => {
    throw new Error('render failed');
  });
}

test('Retry opens Home after the screen of the launch link failed to render', async () => {
  failFavouritesRender();
  await renderApp({ path: 'favourites' });

  await pressButton('Retry');

  expect(await screen.findByText(/^Hello|^Good /)).toBeOnTheScreen();
});

test('Retry shows the records of a sync that ended while the error was on screen', async () => {
  failFavouritesRender();
  const { server } = await renderApp();
  const sendReply = await new Promise<() => void>((resolveRequest) =>
    server.addRoute('POST /sync', async ({ body }) => {
      await new Promise<void>((resolveReply) => resolveRequest(resolveReply));
      return { body: server.records.handleSync(body as SyncRequest) };
    }),
  );
  await pressButton('Favourites');
  await screen.findByText('Something went wrong');

  server.records.storeChanges({ workoutLogs: [buildWorkoutLog()] });
  sendReply();
  await new Promise(setImmediate);
  await pressButton('Retry');

  expect(await screen.findByLabelText('1 session completed')).toBeOnTheScreen();
});
