import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useAssistantLinks } from '@/hooks/useAssistantLinks';
import type { AssistantCard, AssistantScreen } from '@/types/api';

import { DraftCard } from './DraftCard';
import { FiguresCard } from './FiguresCard';
import { MemberCard } from './MemberCard';

function LinkButton({ screen }: { screen: AssistantScreen }): ReactNode {
  const links = useAssistantLinks();
  return screen in links && <Button variant="secondary" size="small" {...links[screen]} />;
}

/** Draws nothing for a card or a screen that only a newer server knows. `cardKey` is unique across chats. */
export function ReplyCard({ card, cardKey }: { card: AssistantCard; cardKey: string }): ReactNode {
  const { navigate } = useNavigation();
  switch (card.type) {
    case 'member':
      return <MemberCard card={card} />;
    case 'figures':
      return <FiguresCard card={card} />;
    case 'link':
      return <LinkButton screen={card.screen} />;
    case 'referral':
      return (
        <ListRow
          title={card.title}
          subtitle={card.detail}
          leading={<IconDisc {...ACTIVITY_ICONS.referral} />}
          onPress={() => navigate('ReferralDetail', { id: card.id })}
        />
      );
    case 'thankYouNoteDraft':
    case 'referralDraft':
    case 'oneToOneDraft':
      return <DraftCard card={card} draftKey={cardKey} />;
  }
}
