import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { RADII } from '@/constants/theme';
import { useRunIfActive, useToday } from '@/hooks/useCurrentMember';
import { useDraftRecord } from '@/hooks/useDraftRecord';
import type { AssistantDraftCard } from '@/types/assistant';
import { formatPhone } from '@/utils/contactLinks';
import { formatDay } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { joinDetails } from '@/utils/text';

const DETAIL_ROUTES = {
  thankYouNoteDraft: 'ThankYouNoteDetail',
  referralDraft: 'ReferralDetail',
  oneToOneDraft: 'OneToOneDetail',
} as const;

function describeDraft(card: AssistantDraftCard, today: string): { title: string; headline?: string; text?: string } {
  const formatTitle = (kind: string, preposition: string) =>
    card.member ? `${kind} ${preposition} ${card.member.fullName}` : kind;
  switch (card.type) {
    case 'thankYouNoteDraft': {
      const { amountInr, note } = card.draft;
      return { title: formatTitle('Thank-you', 'to'), headline: amountInr && formatRupees(amountInr), text: note };
    }
    case 'referralDraft': {
      const { contactName, contactInfo, need } = card.draft;
      const text = joinDetails(contactInfo && formatPhone(contactInfo), need);
      return { title: formatTitle('Referral', 'to'), headline: contactName, text };
    }
    case 'oneToOneDraft': {
      const { date = today, mode, topics } = card.draft;
      const headline = joinDetails(formatDay(date, today), mode === 'virtual' ? 'Virtual' : 'In person');
      return { title: formatTitle('1-to-1', 'with'), headline, text: topics };
    }
  }
}

export function DraftCard({ card, draftKey }: { card: AssistantDraftCard; draftKey: string }): ReactNode {
  const { navigate } = useNavigation();
  const runIfActive = useRunIfActive();
  const { id, isSaved } = useDraftRecord(draftKey);
  const { title, headline, text } = describeDraft(card, useToday());

  function openForm(): void {
    const { type, member, draft } = card;
    if (type === 'thankYouNoteDraft') navigate('ThankYouNoteForm', { toMember: member, draft: { ...draft, id } });
    else if (type === 'referralDraft') navigate('ReferralForm', { receiver: member, draft: { ...draft, id } });
    else navigate('OneToOneForm', { withMember: member, draft: { ...draft, id } });
  }

  return (
    <>
      <HeroCard style={styles.card}>
        <AppText variant="label" color="onHeroSecondary">
          {title}
        </AppText>
        {headline ? (
          <AppText
            variant={card.type === 'thankYouNoteDraft' ? 'title' : 'heading'}
            color="onHero"
            isFixedSize={card.type === 'thankYouNoteDraft'}
          >
            {headline}
          </AppText>
        ) : null}
        {text ? (
          <AppText color="onHero" numberOfLines={3}>
            {text}
          </AppText>
        ) : null}
        {!isSaved && (
          <AppText variant="caption" color="onHeroSecondary">
            {card.detail}
          </AppText>
        )}
      </HeroCard>
      {isSaved ? (
        <Button
          size="small"
          variant="secondary"
          icon="checkmark"
          label="Saved · view it"
          onPress={() => navigate(DETAIL_ROUTES[card.type], { id })}
        />
      ) : (
        <Button size="small" label="Review and save" onPress={() => runIfActive(openForm)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, borderRadius: RADII.card } });
