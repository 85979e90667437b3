import { randomUUID } from 'node:crypto';

import { extractSignInCode } from '../../dev/fakeSmtpServer.js';
import { postOneToOne, postThankYouNote } from '../activityFixtures.js';
import { createSession, postCodeRequest } from '../authFixtures.js';
import { postDeletionRequest } from '../deletionFixtures.js';
import { createChapterMembers, createEmail, getDateFromToday } from '../fixtures.js';
import { createPlainImage, postHighlight, uploadPlainImage } from '../highlightFixtures.js';
import { postInduction } from '../inductionFixtures.js';
import { postMeeting } from '../meetingFixtures.js';
import { postMember } from '../memberAdminFixtures.js';
import { postReferral } from '../referralFixtures.js';
import { postTestimonial, postTestimonialRequest } from '../testimonialFixtures.js';
import { listSentMail, runQueuedJobs } from '../testServer.js';

const getId = async (request) => (await request.expect(201)).body.id;
const getPartnerId = ({ partner }) => partner.id;
const getImageUrl = async ({ caller }) => (await uploadPlainImage(caller)).imageUrl;

/** The record that `{id}` names in a path. The first prefix that matches applies. */
const PATH_IDS = {
  '/activity-records/': ({ caller, partner }) => getId(postReferral(partner, caller)),
  '/admin/members/{id}/invitation': ({ caller }) => getId(postMember(caller)),
  '/admin/members/': getPartnerId,
  '/chapters/': ({ caller }) => caller.chapterId,
  '/deletion-requests/{id}/complete': ({ partner }) => getId(postDeletionRequest(partner)),
  '/deletion-requests/': ({ caller }) => getId(postDeletionRequest(caller)),
  '/highlights/': ({ caller }) => getId(postHighlight(caller)),
  '/images/': async ({ caller }) => (await uploadPlainImage(caller)).id,
  '/inductions/{id}/': ({ partner }) => getId(postInduction(partner)),
  '/inductions/': ({ caller }) => getId(postInduction(caller)),
  '/members/': getPartnerId,
  '/meetings/': ({ caller }) => getId(postMeeting(caller)),
  '/one-to-ones/': ({ caller, partner }) => getId(postOneToOne(caller, partner)),
  '/referrals/': ({ caller }) => getId(postReferral(caller, caller, { type: 'self' })),
  '/testimonials/requests/': ({ caller, partner }) => getId(postTestimonialRequest(caller, partner)),
  '/testimonials/{id}/status': ({ caller, partner }) => getId(postTestimonial(partner, caller)),
  '/testimonials/': ({ caller, partner }) => getId(postTestimonial(caller, partner)),
  '/thanks/': ({ caller, partner }) => getId(postThankYouNote(caller, partner)),
};

/** The fields whose schema does not say what the server accepts, as `field` or `operationId.field`. */
const FIELD_VALUES = {
  aboutMemberId: getPartnerId,
  amountInr: () => '250000',
  authorId: getPartnerId,
  chapterId: ({ caller }) => caller.chapterId,
  code: async ({ caller }) => {
    await postCodeRequest(caller);
    await runQueuedJobs();
    return extractSignInCode(listSentMail(caller.email)[0]);
  },
  contactInfo: () => '98220 12345',
  defaultTime: () => '08:00',
  dryRun: () => 'false',
  email: createEmail,
  fullName: () => 'Manasi Apte',
  imageUrl: getImageUrl,
  inductedByMemberId: getPartnerId,
  meetingId: ({ caller }) => getId(postMeeting(caller)),
  memberId: getPartnerId,
  memberIds: ({ partner }) => [partner.id],
  membershipExpiry: () => getDateFromToday({ years: 1 }),
  phone: () => '98220 12345',
  photoUrl: getImageUrl,
  receiverId: getPartnerId,
  referralId: () => null,
  refreshToken: async ({ caller }) => (await createSession(caller)).refreshToken,
  reviewedText: () => undefined,
  sendInvitations: () => 'false',
  thankable: () => 'true',
  time: () => '08:00',
  timeZone: () => 'Asia/Kolkata',
  toMemberId: getPartnerId,
  unitInr: () => '10000',
  website: () => 'example.com',
  withMemberId: getPartnerId,
  'requestCode.email': ({ caller }) => caller.email,
  'updateMeeting.kind': () => 'override',
  'updateMember.status': () => 'active',
  'updateScoringRule.kind': () => 'thankYouReceived',
  'verifyCode.email': ({ caller }) => caller.email,
};

/** Creates a Super Admin and the records that `operation` needs. Returns them with an input that it accepts. */
export async function createPlausibleInput(operation) {
  const [caller, partner] = await createChapterMembers(
    { role: 'superAdmin' },
    { membershipExpiry: getDateFromToday({ days: 7 }) },
    // The last Super Admin could not request deletion.
    { role: 'superAdmin' },
  );

  async function createValue(schema, name, parentName) {
    const isPathId = parentName === 'path' && name === 'id';
    const createKnownValue = isPathId
      ? Object.entries(PATH_IDS).find(([prefix]) => operation.path.startsWith(prefix))?.[1]
      : (FIELD_VALUES[`${operation.operationId}.${name}`] ?? FIELD_VALUES[name]);
    if (createKnownValue) return createKnownValue({ caller, partner });
    if (schema.items) return [await createValue(schema.items)];
    if (!schema.properties) return createScalar(schema);

    const entries = Object.entries(schema.properties).filter(([key]) => key !== 'cursor');
    return Object.fromEntries(
      await Promise.all(entries.map(async ([key, child]) => [key, await createValue(child, key, name)])),
    );
  }

  const file = operation.hasUpload ? await createFile(operation) : undefined;
  return { caller, input: { ...(await createValue(operation.inputSchema)), file } };
}

export function createScalar(schema) {
  if (schema.example) return schema.example;
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date') return getDateFromToday();
  if (schema.format === 'date-time') return new Date().toISOString();
  if (schema.types.includes('boolean')) return true;
  if (schema.types.includes('integer')) return schema.minimum ?? 0;
  return 'A plausible line of text'.slice(0, schema.maxLength);
}

function createFile({ path }) {
  if (path === '/images') return createPlainImage().jpeg().toBuffer();
  return Buffer.from(`Name,Email\nAsha Rao,${createEmail()}`);
}
