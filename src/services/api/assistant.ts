import type { ChatRequest, ChatResponse } from '@/types/api';

import { sendRequest } from './client';

export function sendAssistantMessage(data: ChatRequest): Promise<ChatResponse> {
  return sendRequest({ method: 'POST', url: '/assistant/chat', data });
}
