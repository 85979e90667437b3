import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { STARTER_QUESTIONS } from '@/constants/assistant';
import { SPACING } from '@/constants/theme';
import { useCurrentMember, useIsMembershipExpired } from '@/hooks/useCurrentMember';
import { getFirstName } from '@/utils/text';

export function StarterQuestions({ canSend, onSend }: { canSend: boolean; onSend(message: string): void }): ReactNode {
  const { fullName, role } = useCurrentMember();
  const isExpired = useIsMembershipExpired();
  const activeQuestions = role === 'member' ? STARTER_QUESTIONS.member : STARTER_QUESTIONS.leader;
  return (
    <ScrollContent>
      <HeroCard style={styles.welcome}>
        <Icon name="sparkles" size={28} color="accent" />
        <AppText variant="heading" color="onHero" role="heading">
          {`How can I help, ${getFirstName(fullName)}?`}
        </AppText>
        <AppText color="onHeroSecondary">
          {isExpired
            ? 'Ask about your figures, your chapter or how anything works.'
            : 'Ask about your figures, find the right member, or tell me whom you met or want to thank and I’ll draft it.'}
        </AppText>
      </HeroCard>
      <SectionHeading>Try asking</SectionHeading>
      <RowGroup>
        {(isExpired ? STARTER_QUESTIONS.expired : activeQuestions).map(({ text, icon, tone }) => (
          <ListRow
            key={text}
            title={text}
            leading={<IconDisc icon={icon} tone={canSend ? tone : 'neutral'} size={36} />}
            onPress={canSend ? () => onSend(text) : undefined}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ welcome: { gap: SPACING.sm } });
