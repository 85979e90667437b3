import { act } from '@testing-library/react-native';

const nodeFetch = globalThis.fetch;
const listeners = new Set();
const resumeCallbacks = [];
const responsePromises = [];
let isOnline;
let interceptor;

/** The app's requests in this test, as "METHOD /path". */
export const requestLog = [];

beforeEach(() => {
  isOnline = true;
  interceptor = undefined;
  requestLog.length = 0;
});

// The timeout timer of an unanswered request would fire during a later test, or keep the worker running.
afterEach(async () => {
  for (const resumeRequest of resumeCallbacks.splice(0)) resumeRequest();
  await Promise.allSettled(responsePromises.splice(0));
});

// A retry or a refetch can start after the file's last test, when no hook is left to resume it or wait for it.
afterAll(() => {
  isOnline = false;
});

function forwardRequest(request) {
  const responsePromise = nodeFetch(request);
  responsePromises.push(responsePromise);
  return responsePromise;
}

// Jest has no XMLHttpRequest, so axios uses fetch.
globalThis.fetch = async (input, init) => {
  if (!isOnline) throw new TypeError('Network request failed');
  const request = new Request(input, init);
  requestLog.push(`${request.method} ${new URL(request.url).pathname}`);
  return interceptor ? interceptor(request, () => forwardRequest(request)) : forwardRequest(request);
};

export const fakeNetworkMonitor = {
  subscribe(listener) {
    listeners.add(listener);
    listener(isOnline);
    return () => listeners.delete(listener);
  },
};

export async function setAirplaneMode(isEnabled) {
  isOnline = !isEnabled;
  await act(async () => listeners.forEach((listener) => listener(isOnline)));
}

/** Routes the app's requests through `handler(request, forward)`. Call it without a handler to stop. */
export function interceptRequests(handler = undefined) {
  interceptor = handler;
}

/** A handler under which the request never reaches the server. */
export function dropRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

/** A handler under which the server processes the request, but its response is lost. */
export function dropResponse(_request, forward) {
  return forward().then(dropRequest);
}

/** A handler that leaves the request unanswered until the app aborts it or the test ends. */
export function stallRequest(request) {
  return new Promise((resolve, reject) => {
    resumeCallbacks.push(() => resolve(forwardRequest(request)));
    request.signal.addEventListener('abort', () => reject(request.signal.reason));
  });
}
