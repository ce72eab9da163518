import { createHttpClient } from './httpClient';

function createClient(status: number, data: string) {
  return createHttpClient('https://api.fernwell.example', async (config) => ({
    status,
    statusText: '',
    headers: {},
    config,
    data,
  }));
}

test.each(['<html>Join this network</html>', '{"sessions": [{"id'])(
  'a 200 reply with the body %s is rejected',
  async (body) => {
    await expect(createClient(200, body).get('/catalogue')).rejects.toMatchObject({
      code: 'unexpected_reply',
    });
  },
);

test('a 204 reply without a body is accepted', async () => {
  expect((await createClient(204, '').delete('/me')).status).toBe(204);
});
