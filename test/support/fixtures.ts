// Arranges data on the fixture server, for both the Jest and the Playwright tests.
const nodeFetch = globalThis.fetch;

export function getApiUrl() {
  return process.env.TEST_API_URL;
}

async function sendJson(method, path, body, accessToken = '') {
  const response = await nodeFetch(getApiUrl() + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

const callFixture = (name, body) => sendJson('POST', `/fixtures/${name}`, body);

export const createChapter = (overrides = {}) => callFixture('chapter', overrides);
export const createSession = (email) => callFixture('session', { email });
export const listSentMail = (email) => callFixture('mail', { email });
/** Runs SQL as the schema owner. The database is shared by all test files, so change only your own rows. */
export const runSql = (text, values = []) => callFixture('sql', { text, values });
/** Waits until after midnight in India, if a test file that started now could run across it. */
export const waitForStableDate = () => callFixture('stableDate');

/** An API client signed in as `email`. Each call returns the response body, and throws on an error status. */
async function createApiClient(email) {
  const { accessToken } = await createSession(email);
  const bindMethod =
    (method) =>
    (path, body = undefined) =>
      sendJson(method, path, body, accessToken);
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

/** Inserts an active member and returns the row with `api`, a client signed in as them. */
export async function createMember(overrides = {}) {
  const member = await callFixture('member', overrides);
  return { ...member, api: await createApiClient(member.email) };
}

/** Creates one member for each element of `overridesList`, all in one new chapter. */
export async function createChapterMembers(...overridesList) {
  const { id: chapterId } = await createChapter();
  return Promise.all(overridesList.map((overrides) => createMember({ chapterId, ...overrides })));
}

/** Creates Asha Rao and Bala Nair in one new chapter. */
export function createPair(firstOverrides = {}, secondOverrides = {}) {
  return createChapterMembers(
    { fullName: 'Asha Rao', ...firstOverrides },
    { fullName: 'Bala Nair', ...secondOverrides },
  );
}

export function giveReferral(giver, receiver, overrides = {}) {
  return giver.api.post('/referrals', {
    id: crypto.randomUUID(),
    type: 'outside',
    receiverId: receiver.id,
    contactName: 'Rohit Deshmukh',
    contactInfo: '90000 00301',
    need: 'Office fit-out, 4,000 sq ft, by April',
    heat: 'warm',
    ...overrides,
  });
}

export const DAY_MS = 86_400_000;

/** Today's date in India plus `dayCount` days. */
export function getDateFromToday(dayCount = 0) {
  return new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
}

/** Waits for the member's `codeCount`th sign-in mail, and returns its code. */
export async function waitForSignInCode(email, codeCount = 1) {
  for (let attempt = 0; attempt < 300; attempt += 1) {
    const mail = (await listSentMail(email)).filter(({ code }) => code)[codeCount - 1];
    if (mail) return mail.code;
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
  throw new Error(`Sign-in code ${codeCount} for ${email} did not arrive`);
}
