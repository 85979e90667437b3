import { definePublicRoute, defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  notificationListQuerySchema,
  notificationSchema,
  registerPushTokenSchema,
  unregisterPushTokenSchema,
} from './schemas.js';
import * as service from './service.js';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: 'List the caller’s notifications, newest first',
    method: 'get',
    path: '/notifications',
    access: 'member',
    query: notificationListQuerySchema,
    response: createPageSchema(notificationSchema),
    handler: ({ context, query }) => service.listNotifications(context, query),
  }),
  defineRoute({
    operationId: 'markAllNotificationsAsRead',
    summary: 'Mark all the caller’s notifications as read',
    method: 'post',
    path: '/notifications/read',
    access: 'member',
    handler: ({ context }) => service.markAsRead(context, {}),
  }),
  defineRoute({
    operationId: 'markNotificationAsRead',
    summary: 'Mark one notification as read',
    method: 'post',
    path: '/notifications/{id}/read',
    access: 'member',
    params: idParamsSchema,
    handler: ({ context, params }) => service.markAsRead(context, { id: params.id }),
  }),
  defineRoute({
    operationId: 'registerPushToken',
    summary: 'Send the caller’s notifications to a phone',
    method: 'put',
    path: '/push-tokens',
    access: 'member',
    body: registerPushTokenSchema,
    handler: ({ context, body }) => service.registerPushToken(context, body),
  }),
  definePublicRoute({
    operationId: 'unregisterPushToken',
    summary: 'Stop sending notifications to a phone. It needs no access token, so that it works after sign-out',
    method: 'post',
    path: '/push-tokens/unregister',
    body: unregisterPushTokenSchema,
    handler: ({ dependencies, body }) => service.unregisterPushToken(dependencies.pool, body.token),
  }),
];
