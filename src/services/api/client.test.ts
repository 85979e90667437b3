import { configureApiClient, sendPublicRequest } from './client';
import { ConnectionError } from './errors';
import { interceptRequests, stallRequest } from '../../../test/support/fakeNetwork';

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

it('fails a request after 10 seconds without an answer', async () => {
  configureApiClient({ baseUrl: process.env.TEST_API_URL, onReachabilityChange: jest.fn() });
  interceptRequests(stallRequest);
  const onError = jest.fn();

  sendPublicRequest({ url: '/health' }).catch(onError);
  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.any(ConnectionError));
});
