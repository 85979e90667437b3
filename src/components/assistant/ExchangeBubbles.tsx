import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useSavedDraftStore } from '@/stores/savedDraftStore';
import type { ChatResponse } from '@/types/api';
import type { Exchange } from '@/types/assistant';

import { Bubble } from './Bubble';
import { ReplyCard } from './ReplyCard';
import { ReplyText } from './ReplyText';
import { TypingIndicator } from './TypingIndicator';

interface ChoiceProps {
  canChoose: boolean;
  onChoose(message: string): void;
}

interface ExchangeBubblesProps extends ChoiceProps {
  exchange: Exchange;
  canRetry: boolean;
  onRetry(exchange: Exchange): void;
}

function ReplyBubble({
  exchangeId,
  response,
  canChoose,
  onChoose,
}: ChoiceProps & { exchangeId: number; response: ChatResponse }): ReactNode {
  const { reply, shortReply, cards, outcome, suggestions } = response;
  const choices = outcome === 'ambiguous' ? suggestions : [];
  const getCardKey = (index: number) => `${exchangeId}.${index}`;
  const hasSavedDraft = useSavedDraftStore((savedIds) => cards.some((_, index) => savedIds[getCardKey(index)]));
  return (
    <Bubble sender="assistant" isWide={cards.length + choices.length > 0}>
      <ReplyText text={hasSavedDraft ? 'You’ve saved this draft.' : (shortReply ?? reply)} />
      {cards.map((card, index) => (
        <ReplyCard key={index} card={card} cardKey={getCardKey(index)} />
      ))}
      {choices.map((choice) => (
        <Button
          key={choice}
          variant="secondary"
          size="small"
          label={choice}
          isDisabled={!canChoose}
          onPress={() => onChoose(choice)}
        />
      ))}
    </Bubble>
  );
}

export function ExchangeBubbles({ exchange, canRetry, onRetry, ...choiceProps }: ExchangeBubblesProps): ReactNode {
  const { message, response, errorMessage } = exchange;
  return (
    <Column gap="md">
      <Bubble sender="member">
        <AppText color="onPrimary" aria-label={`You: ${message}`} selectable>
          {message}
        </AppText>
      </Bubble>
      {response && <ReplyBubble exchangeId={exchange.id} response={response} {...choiceProps} />}
      {errorMessage !== undefined && (
        <Column gap="sm" align="flex-end">
          <AppText variant="caption" color="danger" align="right">
            {`Not sent. ${errorMessage}`}
          </AppText>
          <Button
            variant="danger"
            size="small"
            icon="refresh"
            label="Retry"
            isDisabled={!canRetry}
            onPress={() => onRetry(exchange)}
          />
        </Column>
      )}
      {!response && errorMessage === undefined && <TypingIndicator />}
    </Column>
  );
}
