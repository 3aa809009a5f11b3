import { createApi } from '@/api/client';
import { ConnectionError } from '@/api/errors';
import { createFakeNetwork } from '../fakes/network';

function pullFrom(handleRequest, onExpired = () => undefined) {
  return createApi(createFakeNetwork(handleRequest), { token: 'token', onExpired }).request((client) =>
    client.GET('/sync/pull'),
  );
}

const respondWithError = (status, code) => async () => Response.json({ code, message: 'reason' }, { status });

test("throws the server's error code", async () => {
  await expect(pullFrom(respondWithError(410, 'cursor_expired'))).rejects.toMatchObject({
    status: 410,
    code: 'cursor_expired',
  });
});

test('ends the session when the server refuses the token', async () => {
  const onExpired = jest.fn();

  await expect(pullFrom(respondWithError(401, 'unauthenticated'), onExpired)).rejects.toThrow();

  expect(onExpired).toHaveBeenCalledTimes(1);
});

test('keeps the session when a 401 comes from something other than the server', async () => {
  const onExpired = jest.fn();

  const request = pullFrom(async () => new Response('<html>Log in to the Wi-Fi</html>', { status: 401 }), onExpired);

  await expect(request).rejects.toBeInstanceOf(ConnectionError);
  expect(onExpired).not.toHaveBeenCalled();
});
