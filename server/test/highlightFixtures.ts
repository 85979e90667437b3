import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createChapterMembers, getDateFromToday } from './fixtures.js';

/** A sharp pipeline for a one-colour image. */
export function createPlainImage(width = 40, height = 20, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function postImage(member, content) {
  return member.api.post('/images').attach('file', content, { filename: 'photo.jpg', contentType: 'image/jpeg' });
}

export async function uploadPlainImage(member) {
  const { body } = await postImage(member, await createPlainImage().jpeg().toBuffer()).expect(201);
  return body;
}

/** Posts a highlight that is live for today only, in the chapter of `leader`. */
export function postHighlight(leader, overrides = {}) {
  return leader.api.post('/highlights').send({
    id: randomUUID(),
    chapterId: leader.chapterId,
    title: 'Visitors’ Day',
    caption: 'Bring a guest',
    startsOn: getDateFromToday(),
    endsOn: getDateFromToday(),
    active: true,
    ...overrides,
  });
}

export async function createHighlightFixture(overrides = {}) {
  const [president, member] = await createChapterMembers({ role: 'president' }, {});
  const { body: highlight } = await postHighlight(president, overrides).expect(201);
  return { president, member, highlight };
}
