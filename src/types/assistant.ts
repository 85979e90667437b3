import type { AssistantCard, ChatResponse } from './api';

/** A member's message and what came of it. With neither `response` nor `errorMessage`, the reply is on its way. */
export interface Exchange {
  id: number;
  message: string;
  response?: ChatResponse;
  errorMessage?: string;
}

export type AssistantDraftCard = Extract<AssistantCard, { draft: unknown }>;
