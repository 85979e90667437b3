import { mapConstraintViolation } from '../../database/constraints.js';
import { createOnce } from '../../database/createOnce.js';
import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { assertAccess } from '../../http/access.js';
import { createConflictError, createFieldError, createForbiddenError, createNotFoundError } from '../../http/errors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { readWithLock } from '../activity/records.js';
import { clampOccurredOn } from '../activity/rules.js';
import { getSelectableMember } from '../members/service.js';
import { markAsRead, notifyMembers, type NewNotification } from '../notifications/service.js';
import { awardPoints, getScoringRule } from '../scoring/service.js';
import * as repository from './repository.js';
import type {
  CreateTestimonial,
  CreateTestimonialRequest,
  Testimonial,
  TestimonialListQuery,
  TestimonialPageQuery,
  UpdateTestimonialStatus,
} from './schemas.js';

export { getTestimonialOverview } from './repository.js';

const NOTIFICATIONS = {
  requested: { kind: 'testimonialRequested', title: '{actor} asked you for a testimonial' },
  withdrawn: { kind: 'testimonialRequestWithdrawn', title: '{actor} withdrew their testimonial request' },
  declined: { kind: 'testimonialDeclined', title: '{actor} can’t write your testimonial right now' },
  written: { kind: 'testimonialWritten', title: '{actor} wrote a testimonial for you to approve' },
  edited: { kind: 'testimonialWritten', title: '{actor} edited their testimonial. Approve it to show it.' },
  verified: { kind: 'testimonialApproved', title: '{actor} added your testimonial to their profile' },
  hidden: { kind: 'testimonialHidden', title: '{actor} is keeping your testimonial private' },
} satisfies Record<string, Pick<NewNotification, 'kind' | 'title'>>;

type Step = keyof typeof NOTIFICATIONS;
type TestimonialKeys = Pick<Testimonial, 'id' | 'authorId' | 'aboutMemberId'>;

const getSortKey = ({ createdAt, id }: Testimonial) => ({ createdAt, id });

export async function listOwnTestimonials(
  context: RequestContext,
  query: TestimonialListQuery,
): Promise<Page<Testimonial>> {
  return toPage(await repository.listOwnTestimonials(context, query), getSortKey);
}

export async function listVerifiedTestimonials(
  { transaction }: RequestContext,
  memberId: string,
  query: TestimonialPageQuery,
): Promise<Page<Testimonial>> {
  return toPage(await repository.listVerifiedTestimonials(transaction, memberId, query), getSortKey);
}

export function requestTestimonial(
  context: RequestContext,
  { id, authorId }: CreateTestimonialRequest,
): Promise<Testimonial> {
  const { transaction, caller } = context;
  return createOnce(context, {
    id,
    findOwn: async () => {
      const request = await repository.findRequest(transaction, id);
      return request?.aboutMemberId === caller.id ? request : undefined;
    },
    prepare: () => getRequestedAuthorName(context, authorId),
    create: async (fullName) => {
      const request = { id, authorId, aboutMemberId: caller.id };
      await runPipelined([
        mapConstraintViolation(
          repository.insertTestimonial(transaction, { ...request, status: 'requested' }),
          'testimonials_one_open_request',
          () => createConflictError('alreadyRequested', `You have already asked ${fullName} for a testimonial`),
        ),
        notifyOtherParty(context, request, 'requested'),
      ]);
    },
  });
}

/** Withdraws the request when the caller made it, and declines it when the caller was asked. */
export async function closeTestimonialRequest(context: RequestContext, id: string): Promise<void> {
  const { transaction, caller } = context;
  const request = await repository.findRequest(transaction, id);
  if (!request) throw createNotFoundError('request');
  const [wasOpen] = await runPipelined([
    repository.closeRequest(transaction, { id }),
    markAsRead(context, { kind: 'testimonialRequested', targetId: id }),
  ]);
  if (wasOpen) await notifyOtherParty(context, request, request.authorId === caller.id ? 'declined' : 'withdrawn');
}

export function writeTestimonial(context: RequestContext, input: CreateTestimonial): Promise<Testimonial> {
  const { transaction, caller } = context;
  const { id, aboutMemberId, text } = input;
  return createOnce(context, {
    id,
    findOwn: async () => {
      const testimonial = await repository.findTestimonial(transaction, id);
      return testimonial?.authorId === caller.id ? testimonial : undefined;
    },
    prepare: () =>
      runPipelined([getScoringRule(transaction, 'testimonialWritten'), validateSubject(context, aboutMemberId)]),
    create: async ([rule]) => {
      const parties = { authorId: caller.id, aboutMemberId };
      await runPipelined([
        repository.insertTestimonial(transaction, { ...parties, id, text, status: 'written' }),
        repository.closeRequest(transaction, parties),
        markAsRead(context, { kind: 'testimonialRequested', actorId: aboutMemberId }),
        // score_events_one_per_testimonial_pair skips an author who has already scored for this subject.
        awardPoints(getSystemTransaction(context), rule, {
          sourceId: id,
          occurredOn: clampOccurredOn(caller.today, input.occurredOn),
          recipients: [{ memberId: caller.id, counterpartId: aboutMemberId }],
        }),
        notifyOtherParty(context, { ...parties, id }, 'written'),
      ]);
    },
  });
}

export async function editTestimonial(context: RequestContext, id: string, text: string): Promise<Testimonial> {
  const testimonial = await getTestimonialForUpdate(context, id);
  if (testimonial.authorId !== context.caller.id) {
    throw createForbiddenError('Only the member who wrote a testimonial can edit it');
  }
  if (testimonial.text === text) return testimonial;

  const changes = { text, status: 'written' } as const;
  await runPipelined([
    repository.updateTestimonial(context.transaction, id, changes),
    notifyOtherParty(context, testimonial, 'edited'),
  ]);
  return { ...testimonial, ...changes };
}

export async function updateTestimonialStatus(
  context: RequestContext,
  id: string,
  { status, reviewedText }: UpdateTestimonialStatus,
): Promise<Testimonial> {
  if (status === 'verified') assertAccess(context.caller, 'activeMember');
  const testimonial = await getTestimonialForUpdate(context, id);
  if (testimonial.aboutMemberId !== context.caller.id) {
    throw createForbiddenError('Only the member that a testimonial is about can approve or hide it');
  }
  if (testimonial.status === status) return testimonial;
  if (status === 'verified' && reviewedText !== undefined && reviewedText !== testimonial.text?.trim()) {
    throw createConflictError('testimonialChanged', 'This testimonial has just been edited. Read it again first.');
  }

  await runPipelined([
    repository.updateTestimonial(context.transaction, id, { status }),
    notifyOtherParty(context, testimonial, status),
    markAsRead(context, { targetId: id }),
  ]);
  return { ...testimonial, status };
}

/** Throws if the caller cannot ask this member for a testimonial. */
async function getRequestedAuthorName(context: RequestContext, authorId: string): Promise<string> {
  if (authorId === context.caller.id) throw createFieldError('authorId', 'Ask another member for a testimonial');
  const { fullName, status } = await getSelectableMember(context, authorId, 'authorId');
  if (status === 'expired') {
    throw createFieldError('authorId', `${fullName}’s membership has expired, so they can’t write a testimonial`);
  }
  return fullName;
}

async function validateSubject(context: RequestContext, aboutMemberId: string): Promise<void> {
  if (aboutMemberId === context.caller.id) {
    throw createFieldError('aboutMemberId', 'You can’t write a testimonial about yourself');
  }
  await getSelectableMember(context, aboutMemberId, 'aboutMemberId');
}

async function getTestimonialForUpdate({ transaction }: RequestContext, id: string): Promise<Testimonial> {
  const testimonial = await readWithLock(transaction, 'testimonials', id, repository.findTestimonial);
  if (!testimonial) throw createNotFoundError('testimonial');
  return testimonial;
}

function notifyOtherParty(
  context: RequestContext,
  { id, authorId, aboutMemberId }: TestimonialKeys,
  step: Step,
): Promise<void> {
  const actorId = context.caller.id;
  const memberId = actorId === authorId ? aboutMemberId : authorId;
  return notifyMembers(getSystemTransaction(context), [{ ...NOTIFICATIONS[step], actorId, targetId: id, memberId }]);
}
