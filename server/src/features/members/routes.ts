import { defineRoute } from '../../http/defineRoute.js';
import { currentMemberSchema } from './schemas.js';
import { getCurrentMember } from './service.js';

export const memberRoutes = [
  defineRoute({
    operationId: 'getCurrentMember',
    summary: 'Get the signed-in member',
    method: 'get',
    path: '/members/me',
    access: 'member',
    response: currentMemberSchema,
    handler: ({ context }) => getCurrentMember(context),
  }),
];
