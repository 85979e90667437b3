import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createChapter, createMember, getDateFromToday } from '../../../test/fixtures.js';
import { PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';

const superAdmin = await createMember({ role: 'superAdmin' });

function postChapter(member, overrides = {}) {
  const chapter = {
    id: randomUUID(),
    name: 'Nashik Navigators',
    city: 'Nashik',
    defaultWeekday: 2,
    defaultTime: '08:00',
  };
  return member.api.post('/chapters').send({ ...chapter, ...overrides });
}

async function listChapters(query) {
  return (await superAdmin.api.get('/chapters').query(query).expect(200)).body;
}

describe.each(['member', 'president', 'vp', 'treasury'])('a %s', (role) => {
  it.each([
    ['list chapters', (member) => member.api.get('/chapters')],
    ['create a chapter', (member) => postChapter(member)],
    ['rename their chapter', (member) => member.api.patch(`/chapters/${member.chapterId}`).send({ name: 'New' })],
    ['rename another chapter', (member) => member.api.patch(`/chapters/${superAdmin.chapterId}`).send({ name: 'New' })],
  ])('cannot %s', async (_description, sendRequest) => {
    expect((await sendRequest(await createMember({ role }))).status).toBe(403);
  });

  it('cannot insert a chapter with direct SQL', async () => {
    const statement = `insert into chapters (id, name, city, default_weekday, default_time)
      values (gen_random_uuid(), 'Name', 'City', 1, '07:00')`;

    await expect(queryAsMember(await createMember({ role }), statement)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });
});

describe('POST /chapters', () => {
  it('defaults to India’s time zone', async () => {
    expect((await postChapter(superAdmin).expect(201)).body).toMatchObject({
      timeZone: 'Asia/Kolkata',
      memberCount: 0,
    });
  });

  it('schedules its weekly meetings', async () => {
    const { body: chapter } = await postChapter(superAdmin);

    const range = { from: getDateFromToday({ days: 8 }), to: getDateFromToday({ days: 35 }) };
    const { body } = await superAdmin.api.get('/meetings').query({ chapterId: chapter.id, ...range });
    expect(body.items).toHaveLength(4);
  });

  it('returns the first chapter for a replayed id', async () => {
    const { body: chapter } = await postChapter(superAdmin);

    expect((await postChapter(superAdmin, { id: chapter.id, name: 'Changed' })).body).toEqual(chapter);
  });

  it.each([
    { name: ' ' },
    { defaultWeekday: 7 },
    { defaultTime: '7:30' },
    { timeZone: 'IST' },
    { timeZone: '+05:30' },
    { timeZone: 'Asia/Pune' },
  ])('refuses %j', async (overrides) => {
    const { body } = await postChapter(superAdmin, overrides).expect(400);

    expect(Object.keys(body.fields)).toEqual(Object.keys(overrides));
  });
});

describe('PATCH /chapters/{id}', () => {
  it('changes the chapter’s name and time zone for its members', async () => {
    const member = await createMember();

    await superAdmin.api.patch(`/chapters/${member.chapterId}`).send({ name: 'Dubai Dynamos', timeZone: 'Asia/Dubai' });

    expect((await member.api.get('/members/me')).body).toMatchObject({
      chapterName: 'Dubai Dynamos',
      utcOffsetMinutes: 240,
    });
  });

  it('refuses a field that it does not change', async () => {
    const response = await superAdmin.api.patch(`/chapters/${superAdmin.chapterId}`).send({ defaultWeekday: 1 });

    expect(response.status).toBe(400);
  });

  it('answers 404 for an unknown chapter', async () => {
    expect((await superAdmin.api.patch(`/chapters/${randomUUID()}`).send({ name: 'New' })).status).toBe(404);
  });
});

describe('GET /chapters', () => {
  it('matches each word against the name and the city', async () => {
    await createChapter({ name: 'Titans', city: 'Surat' });
    await createChapter({ name: 'Titans', city: 'Indore' });

    expect((await listChapters({ search: 'SURAT tit' })).items).toMatchObject([{ name: 'Titans', city: 'Surat' }]);
  });

  it.each(['%', '_', '\\'])('searches for %s as text', async (search) => {
    expect((await listChapters({ search })).items).toEqual([]);
  });

  it('pages through chapters that share a name', async () => {
    await Promise.all(Array.from({ length: 32 }, () => createChapter({ name: 'Achievers' })));

    const firstPage = await listChapters({ search: 'Achievers' });
    const lastPage = await listChapters({ search: 'Achievers', cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(32);
  });
});
