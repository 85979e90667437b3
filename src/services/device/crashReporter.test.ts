import { ApiError } from '@/services/api/errors';

import { installTurboModule } from '../../../test/support/nativeModules';

// From RNSentry.mm and RNSentryModuleImpl.java.
const { initNativeSdk, captureEnvelope } = installTurboModule('RNSentry', {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'org.mandali.app', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-id', ip_address: '203.0.113.7' },
    contexts: { device: { name: 'Meera’s iPhone', model: 'iPhone15,2' } },
    breadcrumbs: [{ type: 'http', data: { url: 'https://api.example.org/members?search=Meera' } }],
  }),
  disableNativeFramesTracking: jest.fn(),
  setUser: jest.fn(),
  setContext: jest.fn(),
  addBreadcrumb: jest.fn(),
});
// Importing the SDK starts a five-second interval that nothing can clear, and a real one would outlive this file.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual('@sentry/react-native');
const { createCrashReporter } = jest.requireActual('./crashReporter');

const MEMBER_ID = '7d1f0c9e-5b7a-4c53-9a0e-2f6b8d4c1e3a';

afterAll(() => jest.useRealTimers());

describe('without a DSN', () => {
  it('neither starts Sentry nor sends an event', async () => {
    createCrashReporter(undefined).reportError(new Error('Render failed'));
    await Sentry.flush();

    expect(initNativeSdk).not.toHaveBeenCalled();
    expect(captureEnvelope).not.toHaveBeenCalled();
  });
});

describe('with a DSN', () => {
  let reporter;

  beforeEach(() => {
    reporter = createCrashReporter('https://key@sentry.example.org/1');
    reporter.setMemberId(MEMBER_ID);
  });

  async function captureEvent(error) {
    reporter.reportError(error);
    await Sentry.flush();
    // An envelope's lines are its header, the item's header and the item.
    return JSON.parse(Buffer.from(captureEnvelope.mock.lastCall[0], 'base64').toString().split('\n')[2]);
  }

  it('sends the error with its stack trace', async () => {
    const [exception] = (await captureEvent(new TypeError('rows is undefined'))).exception.values;

    expect(exception).toMatchObject({ type: 'TypeError', value: 'rows is undefined' });
    expect(exception.stacktrace.frames).not.toHaveLength(0);
  });

  it('identifies the member by id alone', async () => {
    expect((await captureEvent(new Error('Signed in'))).user).toEqual({ id: MEMBER_ID });
  });

  it('identifies no one after sign-out', async () => {
    reporter.setMemberId(null);

    expect((await captureEvent(new Error('Signed out'))).user).toEqual({});
  });

  it('tells Sentry not to record the IP address', async () => {
    expect((await captureEvent(new Error('IP address'))).sdk.settings).toEqual({ infer_ip: 'never' });
  });

  it('sends the model of the phone without its name', async () => {
    expect((await captureEvent(new Error('Device'))).contexts.device).toEqual({ model: 'iPhone15,2' });
  });

  it('sends no breadcrumbs', async () => {
    Sentry.addBreadcrumb({ message: 'Touch event within element: Meera Kulkarni' });

    expect(await captureEvent(new Error('Breadcrumbs'))).not.toHaveProperty('breadcrumbs');
  });

  it('replaces the text of an API error with its status and code', async () => {
    const body = { code: 'conflict', message: 'Meera already has this email', fields: { email: 'Used by Meera' } };

    const event = await captureEvent(new ApiError(409, body));

    expect(event.exception.values[0].value).toBe('The API answered 409 conflict');
    expect(JSON.stringify(event)).not.toContain('Meera');
  });

  it('sends no property values of a thrown object', async () => {
    expect(JSON.stringify(await captureEvent({ fullName: 'Meera Kulkarni' }))).not.toContain('Meera');
  });

  it.each(['meera@example.com', '+91 90000 00101', 'tel:+919000000101', 'file:///cache/Meera-Kulkarni.vcf'])(
    'removes %s from a message',
    async (text) => {
      const event = await captureEvent(new Error(`Unable to open ${text} now`));

      expect(event.exception.values[0].value).toBe('Unable to open [removed] now');
      expect(JSON.stringify(event)).not.toContain(text);
    },
  );

  it('turns off breadcrumbs, sessions and personal data for native crashes too', () => {
    expect(initNativeSdk.mock.lastCall[0]).toMatchObject({
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      sendDefaultPii: false,
    });
  });

  it('neither throws nor logs when an event cannot be sent', async () => {
    const logError = jest.spyOn(console, 'error');
    captureEnvelope.mockRejectedValueOnce(new Error('Sentry is unreachable'));

    await captureEvent(new Error('Unreachable'));

    expect(logError).not.toHaveBeenCalled();
  });
});
