import { z } from 'zod';

import { createCursorSchema } from '../../http/pagination.js';
import { createTextSchema, cursorTimestampSchema, idSchema, timestampSchema } from '../../http/schemas.js';

const notificationKindSchema = z
  .enum([
    'referralReceived',
    'referralStatusChanged',
    'referralReminder',
    'thankYouReceived',
    'oneToOneLogged',
    'recordVoided',
    'inductionPending',
    'inductionApproved',
    'inductionRejected',
    'testimonialRequested',
    'testimonialRequestWithdrawn',
    'testimonialDeclined',
    'testimonialWritten',
    'testimonialApproved',
    'testimonialHidden',
    'chapterMeetingChanged',
    'membershipExpiring',
    'membershipExpired',
    'membershipRenewed',
    'roleChanged',
    'deletionRequested',
  ])
  .meta({ id: 'NotificationKind' });

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: notificationKindSchema,
    targetId: idSchema.nullable().describe('The record that the notification opens.'),
    title: z.string(),
    body: z.string(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'InboxNotification' });

export const notificationListQuerySchema = z.object({
  cursor: createCursorSchema(z.object({ createdAt: cursorTimestampSchema, id: idSchema })),
});

const tokenSchema = createTextSchema(512, 'A token is required');

export const registerPushTokenSchema = z.object({
  token: tokenSchema,
  platform: z.enum(['ios', 'android']),
  bundleId: createTextSchema(155).optional(),
});

export const unregisterPushTokenSchema = z.object({ token: tokenSchema });

export type InboxNotification = z.output<typeof notificationSchema>;
export type NotificationListQuery = z.output<typeof notificationListQuerySchema>;
export type PushRegistration = z.output<typeof registerPushTokenSchema>;
