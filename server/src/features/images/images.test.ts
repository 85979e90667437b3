import { randomBytes, randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { backdateRow, createMember, expireMember, updateMember } from '../../../test/fixtures.js';
import { createPlainImage, postHighlight, postImage, uploadPlainImage } from '../../../test/highlightFixtures.js';
import { createClient, database, dependencies, PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';
import { deleteUnusedImagesJob } from './jobs.js';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"><rect width="10" height="10"/></svg>';

/** Uploads the image that `pipeline` produces, and returns the bytes that the server then serves. */
async function storeAndFetch(pipeline, query = {}) {
  const { body } = await postImage(await createMember(), await pipeline.toBuffer()).expect(201);
  return (await createClient().get(body.imageUrl).query(query).expect(200)).body;
}

describe('a stored image', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('is a JPEG when the upload was a %s', async (format) => {
    const content = await storeAndFetch(createPlainImage().toFormat(format));

    expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 20 });
  });

  it.each([
    [{}, { width: 1600, height: 800 }],
    [{ size: 'thumbnail' }, { width: 320, height: 320 }],
  ])('is served for the query %o at %o', async (query, expectedSize) => {
    const content = await storeAndFetch(createPlainImage(2000, 1000).jpeg(), query);

    expect(await sharp(content).metadata()).toMatchObject(expectedSize);
  });

  it('is turned upright by its EXIF orientation', async () => {
    const content = await storeAndFetch(createPlainImage(40, 20).jpeg().withMetadata({ orientation: 6 }));

    expect(await sharp(content).metadata()).toMatchObject({ width: 20, height: 40 });
  });

  it('loses its GPS position', async () => {
    const position = { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 13/1' };
    const photo = createPlainImage().jpeg().withExif({ IFD3: position });
    expect((await sharp(await photo.toBuffer()).metadata()).exif).toBeDefined();

    const content = await storeAndFetch(photo);

    expect((await sharp(content).metadata()).exif).toBeUndefined();
  });

  it('is white where the upload was transparent', async () => {
    const content = await storeAndFetch(createPlainImage(1, 1, 'transparent').png());

    expect([...(await sharp(content).raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it('is served without a token, for any origin, with immutable caching', async () => {
    const { imageUrl } = await uploadPlainImage(await createMember());

    expect((await createClient().get(imageUrl)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('immutable'),
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('answers an unknown id with a 404 that is not cached', async () => {
    const response = await createClient().get(`/images/${randomUUID()}`);

    expect(response).toMatchObject({ status: 404, headers: { 'cache-control': 'no-store' } });
  });
});

describe('an upload', () => {
  it.each([
    ['text', 'Meeting notes'],
    ['an SVG', SVG],
    ['an empty file', ''],
  ])('is refused when it is %s named photo.jpg', async (_description, text) => {
    const response = await postImage(await createMember(), Buffer.from(text));

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('isn’t a photo') } });
  });

  it.each([
    ['jpeg', 20],
    ['jpeg', 5000],
    ['png', 5000],
  ] as const)('is refused when it is a %s truncated to %i bytes', async (format, byteCount) => {
    const noise = sharp(randomBytes(200 * 200 * 3), { raw: { width: 200, height: 200, channels: 3 } });
    const content = await noise.toFormat(format).toBuffer();

    const response = await postImage(await createMember(), content.subarray(0, byteCount));

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('damaged') } });
  });

  it('is refused over 10 MB', async () => {
    const content = Buffer.concat([await createPlainImage().jpeg().toBuffer()], 10 * 1024 * 1024 + 1);

    const response = await postImage(await createMember(), content);

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('over 10 MB') } });
  });

  it('is refused over 50 megapixels', async () => {
    const content = await createPlainImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();

    const response = await postImage(await createMember(), content);

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('over 50 megapixels') } });
  });

  it.each([
    ['a progressive JPEG', 'jpeg', { progressive: true }],
    ['an interlaced PNG', 'png', { progressive: true }],
    ['a WebP file', 'webp', { effort: 0 }],
  ])('is refused over 13 megapixels as %s', async (_description, format, options) => {
    const content = await createPlainImage(5000, 2601).toFormat(format, options).toBuffer();

    const response = await postImage(await createMember(), content);

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('13 megapixels') } });
  });

  it('is accepted over 13 megapixels as an ordinary JPEG', async () => {
    const content = await createPlainImage(5000, 2601).jpeg().toBuffer();

    await postImage(await createMember(), content).expect(201);
  });

  it('is refused after the member’s 60th in an hour', async () => {
    const member = await createMember();
    const content = await createPlainImage().jpeg().toBuffer();
    const rows = Array.from({ length: 60 }, () => ({ uploadedBy: member.id, slide: content, thumbnail: content }));
    await database.insertInto('images').values(rows).execute();

    expect((await postImage(member, content)).status).toBe(429);
  });

  it('is refused without a token', async () => {
    const response = await postImage({ api: createClient() }, await createPlainImage().jpeg().toBuffer());

    expect(response.status).toBe(401);
  });

  it('is accepted from an expired member, who can still edit their profile', async () => {
    const member = await createMember();
    await expireMember(member);

    expect(await uploadPlainImage(member)).toMatchObject({
      imageUrl: expect.stringMatching(/^\/images\/[\da-f-]{36}$/),
    });
  });
});

describe('deleteUnusedImagesJob', () => {
  async function createOldImage() {
    const president = await createMember({ role: 'president' });
    const image = await uploadPlainImage(president);
    await backdateRow('images', image.id, '25 hours');
    return { president, image };
  }

  async function getStatusAfterJob({ imageUrl }) {
    await deleteUnusedImagesJob.run(dependencies, {});
    return (await createClient().get(imageUrl)).status;
  }

  it('deletes an image that nothing has used for a day', async () => {
    const { image } = await createOldImage();

    expect(await getStatusAfterJob(image)).toBe(404);
  });

  it('deletes the image of a deleted highlight', async () => {
    const { president, image } = await createOldImage();
    const { body: highlight } = await postHighlight(president, { imageUrl: image.imageUrl });
    await president.api.delete(`/highlights/${highlight.id}`).expect(204);

    expect(await getStatusAfterJob(image)).toBe(404);
  });

  it('keeps a new upload, whose form may still be open', async () => {
    expect(await getStatusAfterJob(await uploadPlainImage(await createMember()))).toBe(200);
  });

  it('keeps the image of a highlight that is turned off', async () => {
    const { president, image } = await createOldImage();
    await postHighlight(president, { imageUrl: image.imageUrl, active: false }).expect(201);

    expect(await getStatusAfterJob(image)).toBe(200);
  });

  it('keeps a profile photo', async () => {
    const { president, image } = await createOldImage();
    await updateMember(president, { photoImageId: image.id });

    expect(await getStatusAfterJob(image)).toBe(200);
  });
});

describe('direct SQL on images', () => {
  it('hides another member’s uploads', async () => {
    await uploadPlainImage(await createMember());

    expect((await queryAsMember(await createMember(), 'select id from images')).rows).toEqual([]);
  });

  it('refuses an insert in another member’s name', async () => {
    const [member, other] = [await createMember(), await createMember()];
    const insert = `insert into images (uploaded_by, slide, thumbnail) values ($1, '', '')`;

    await expect(queryAsMember(member, insert, [other.id])).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it.each([`update images set slide = ''`, 'delete from images'])('refuses "%s"', async (statement) => {
    await expect(queryAsMember(await createMember(), statement)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });
});
