import { defineRoute } from '../../http/defineRoute.js';
import { chatRequestSchema, chatResponseSchema } from './schemas.js';
import { answerMessage } from './service.js';

export const assistantRoutes = [
  defineRoute({
    operationId: 'sendAssistantMessage',
    summary: 'Ask the assistant. It reads with the caller’s permissions and saves nothing',
    method: 'post',
    path: '/assistant/chat',
    access: 'member',
    body: chatRequestSchema,
    response: chatResponseSchema,
    handler: ({ context, body }) => answerMessage(context, body),
  }),
];
