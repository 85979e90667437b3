import { z } from 'zod';

import { amountSchema, createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';
import { oneToOneSchema } from '../oneToOnes/schemas.js';
import { referralSchema } from '../referrals/schemas.js';

export const MAX_MESSAGE_LENGTH = 2000;
/** Far above the longest reply, so that a history of real turns is never refused. */
const MAX_TURN_LENGTH = 10_000;

const chatTurnSchema = z
  .object({ role: z.enum(['user', 'assistant']), text: createTextSchema(MAX_TURN_LENGTH) })
  .meta({ id: 'ChatTurn' });

export const chatRequestSchema = z
  .object({
    message: createTextSchema(MAX_MESSAGE_LENGTH, 'Type a message'),
    history: z.array(chatTurnSchema).default([]).describe('Oldest first. Only the most recent turns are read.'),
  })
  .meta({ id: 'ChatRequest' });

// prettier-ignore
export const assistantScreenSchema = z
  .enum([
    'home', 'activity', 'givenReferrals', 'receivedReferrals', 'referralForm', 'thankYouNoteForm', 'oneToOneForm',
    'inductionForm', 'testimonialRequests', 'receivedTestimonials', 'writtenTestimonials', 'leaderboard', 'metrics',
    'pointsHistory', 'howPointsWork', 'directory', 'ownProfile', 'editProfile', 'settings', 'notifications', 'outbox',
    'privacy', 'dataDeletion', 'meetingSchedule', 'adminMembers', 'expiringMembers', 'expiredMembers', 'invitedMembers',
    'inviteMember', 'rosterImport', 'highlights', 'meetingSettings', 'rollCall', 'attendanceReport', 'chapterReport',
    'activityReview', 'deletionRequests', 'chapters', 'scoringSettings',
  ])
  .meta({ id: 'AssistantScreen' });

const memberCardSchema = z
  .object({
    type: z.literal('member'),
    member: memberSummarySchema,
    detail: z.string(),
    phone: z.string().nullable(),
    action: z.enum(['refer', 'logOneToOne', 'manage']).nullable(),
  })
  .meta({ id: 'AssistantMemberCard' });

const figuresCardSchema = z
  .object({ type: z.literal('figures'), figures: z.array(z.object({ label: z.string(), value: z.string() })) })
  .meta({ id: 'AssistantFiguresCard' });

const draftShape = { member: memberSummarySchema.optional(), detail: z.string().describe('What saving it earns.') };

const draftCardSchema = z.union([
  z.object({
    type: z.literal('thankYouNoteDraft'),
    ...draftShape,
    draft: z.object({ amountInr: amountSchema, note: z.string() }).partial(),
  }),
  z.object({
    type: z.literal('referralDraft'),
    ...draftShape,
    draft: referralSchema.pick({ type: true, contactName: true, contactInfo: true, need: true, heat: true }).partial(),
  }),
  z.object({
    type: z.literal('oneToOneDraft'),
    ...draftShape,
    draft: oneToOneSchema.pick({ date: true, mode: true, topics: true }).partial(),
  }),
]);

const cardSchema = z
  .union([
    memberCardSchema,
    figuresCardSchema,
    draftCardSchema,
    z.object({ type: z.literal('referral'), id: idSchema, title: z.string(), detail: z.string() }),
    z.object({ type: z.literal('link'), screen: assistantScreenSchema }),
  ])
  .meta({ id: 'AssistantCard' });

export const chatResponseSchema = z
  .object({
    reply: z.string().describe('A complete answer, even without the cards.'),
    shortReply: z.string().optional().describe('Replaces `reply` for a client that shows the cards.'),
    outcome: z.enum(['answered', 'ambiguous', 'declined']),
    cards: z.array(cardSchema),
    suggestions: z.array(z.string()).describe('Messages to send next. For an ambiguous outcome, the choices.'),
    intent: z.string().nullable().describe('What the message was taken to ask. Null when that is unclear.'),
    period: z.object({ from: dateSchema, to: dateSchema }).optional().describe('The dates that the answer covers.'),
  })
  .meta({ id: 'ChatResponse' });

export type ChatTurn = z.output<typeof chatTurnSchema>;
export type ChatRequest = z.output<typeof chatRequestSchema>;
export type ChatResponse = z.output<typeof chatResponseSchema>;
export type AssistantScreen = z.output<typeof assistantScreenSchema>;
export type Card = z.output<typeof cardSchema>;
export type MemberCard = z.output<typeof memberCardSchema>;
export type DraftCard = z.output<typeof draftCardSchema>;
