import { expect, it } from 'vitest';

import { routes } from '../features/index.js';

it('opens only these writes to an expired member', () => {
  const openWrites = routes.filter(({ method, access }) => method !== 'get' && ['member', 'leader'].includes(access));

  expect(openWrites.map(({ operationId }) => operationId).sort()).toEqual([
    'cancelDeletionRequest',
    'createDeletionRequest',
    'markAllNotificationsAsRead',
    'markNotificationAsRead',
    'registerPushToken',
    'sendAssistantMessage',
    'updateMember',
    'updateTestimonialStatus',
    'uploadImage',
  ]);
});
