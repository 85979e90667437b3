import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createChapter, createChapterMembers, createMember, getDateFromToday } from '../../../test/fixtures.js';
import { createHighlightFixture, postHighlight, uploadPlainImage } from '../../../test/highlightFixtures.js';

const createPresident = (overrides = {}) => createMember({ role: 'president', ...overrides });
const buildOneDayRange = (days) => ({ startsOn: getDateFromToday({ days }), endsOn: getDateFromToday({ days }) });

async function listTitles(member, query = {}) {
  const { body } = await member.api.get('/highlights').query(query).expect(200);
  return body.items.map(({ title }) => title);
}

describe('GET /highlights', () => {
  async function createHighlightInEachState() {
    const fixture = await createHighlightFixture({ title: 'live' });
    await postHighlight(fixture.president, { title: 'scheduled', ...buildOneDayRange(1) });
    await postHighlight(fixture.president, { title: 'ended', ...buildOneDayRange(-1) });
    await postHighlight(fixture.president, { title: 'off', active: false });
    return fixture;
  }

  it('gives a member only the active highlights whose inclusive dates cover today', async () => {
    const { member } = await createHighlightInEachState();

    expect(await listTitles(member, { chapterId: member.chapterId })).toEqual(['live']);
  });

  it.each(['live', 'scheduled', 'ended', 'off'])('gives a leader the highlights that are %s', async (state) => {
    const { president } = await createHighlightInEachState();

    expect(await listTitles(president, { state })).toEqual([state]);
  });

  it('takes today from the chapter’s time zone', async () => {
    const getToday = (timeZone) => new Date().toLocaleDateString('en-CA', { timeZone });
    // The first of these whose date differs from India's is always at least an hour from its own midnight.
    const timeZone = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].find(
      (zone) => getToday(zone) !== getToday('Asia/Kolkata'),
    );
    const { id: chapterId } = await createChapter({ timeZone });
    const superAdmin = await createMember({ role: 'superAdmin' });
    const today = getToday(timeZone);
    await postHighlight(superAdmin, { chapterId, title: 'Today', startsOn: today, endsOn: today }).expect(201);

    expect(await listTitles(superAdmin, { chapterId })).toEqual(['Today']);
  });

  it.each([
    ['scheduled', 1],
    ['ended', -1],
  ])('pages %s highlights from the nearest date', async (state, direction) => {
    const president = await createPresident();
    const titles = Array.from({ length: 32 }, (_, index) => String(index + 1));
    await Promise.all(
      titles.map((title) => postHighlight(president, { title, ...buildOneDayRange(Number(title) * direction) })),
    );

    const { body: firstPage } = await president.api.get('/highlights').query({ state });

    expect(await listTitles(president, { state, cursor: firstPage.nextCursor })).toEqual(['31', '32']);
  });

  it('orders scheduled highlights by start date across pages, whatever their end dates', async () => {
    const president = await createPresident();
    const dayOffsets = Array.from({ length: 32 }, (_, index) => index + 1);
    await Promise.all(
      dayOffsets.map((days) =>
        postHighlight(president, {
          title: String(days),
          startsOn: getDateFromToday({ days }),
          endsOn: getDateFromToday({ days: 100 - days }),
        }),
      ),
    );

    const { body: firstPage } = await president.api.get('/highlights').query({ state: 'scheduled' });
    const laterTitles = await listTitles(president, { state: 'scheduled', cursor: firstPage.nextCursor });

    expect([...firstPage.items.map(({ title }) => title), ...laterTitles]).toEqual(dayOffsets.map(String));
  });
});

describe('POST /highlights', () => {
  it('stores a highlight without an image', async () => {
    const { president, highlight } = await createHighlightFixture({ title: '  Annual dinner ' });

    expect(highlight).toMatchObject({ title: 'Annual dinner', imageUrl: null, createdBy: president.id });
  });

  it.each([
    ['title', { title: '   ' }],
    ['title', { title: 'x'.repeat(81) }],
    ['caption', { caption: 'x'.repeat(501) }],
    ['endsOn', { startsOn: '2030-01-02', endsOn: '2030-01-01' }],
    ['imageUrl', { imageUrl: 'https://example.com/photo.jpg' }],
    ['imageUrl', { imageUrl: `/images/${randomUUID()}` }],
  ])('refuses an invalid %s (case %#)', async (field, overrides) => {
    const response = await postHighlight(await createPresident(), overrides);

    expect(response).toMatchObject({ status: 400, body: { fields: { [field]: expect.any(String) } } });
  });

  it('refuses a chapter that does not exist', async () => {
    const response = await postHighlight(await createMember({ role: 'superAdmin' }), { chapterId: randomUUID() });

    expect(response.status).toBe(404);
  });

  it('refuses an image that another member uploaded', async () => {
    const { imageUrl } = await uploadPlainImage(await createMember());

    expect((await postHighlight(await createPresident(), { imageUrl })).status).toBe(400);
  });

  it('lets a leader duplicate another leader’s highlight with its image', async () => {
    const [president, vp] = await createChapterMembers({ role: 'president' }, { role: 'vp' });
    const { imageUrl } = await uploadPlainImage(president);
    await postHighlight(president, { imageUrl }).expect(201);

    expect(await postHighlight(vp, { imageUrl })).toMatchObject({ status: 201, body: { imageUrl } });
  });

  it('answers a replayed id with the first result', async () => {
    const { president, highlight } = await createHighlightFixture();

    expect((await postHighlight(president, { id: highlight.id, title: 'Other' })).body).toEqual(highlight);
  });

  it('does not recreate a deleted highlight from a replayed id', async () => {
    const { president, highlight } = await createHighlightFixture();
    await president.api.delete(`/highlights/${highlight.id}`).expect(204);

    await postHighlight(president, { id: highlight.id }).expect(201);

    expect(await listTitles(president)).toEqual([]);
  });
});

describe('PATCH /highlights/{id}', () => {
  async function patchHighlightWithImage(changes) {
    const president = await createPresident();
    const { imageUrl } = await uploadPlainImage(president);
    const { body: highlight } = await postHighlight(president, { imageUrl });
    return { highlight, response: await president.api.patch(`/highlights/${highlight.id}`).send(changes) };
  }

  it.each([{ active: false }, { title: 'Annual dinner' }, { imageUrl: null }])('changes only %o', async (changes) => {
    const { highlight, response } = await patchHighlightWithImage(changes);

    expect(response.body).toEqual({ ...highlight, ...changes });
  });

  it.each([{ endsOn: '2001-01-01' }, { createdBy: null }, {}])('refuses the body %o', async (changes) => {
    expect((await patchHighlightWithImage(changes)).response.status).toBe(400);
  });

  it('answers 404 for a deleted highlight', async () => {
    const { president, highlight } = await createHighlightFixture();
    await president.api.delete(`/highlights/${highlight.id}`);

    expect((await president.api.patch(`/highlights/${highlight.id}`).send({ active: true })).status).toBe(404);
  });
});

it('accepts a repeated DELETE', async () => {
  const { president, highlight } = await createHighlightFixture();
  await president.api.delete(`/highlights/${highlight.id}`);

  expect((await president.api.delete(`/highlights/${highlight.id}`)).status).toBe(204);
});
