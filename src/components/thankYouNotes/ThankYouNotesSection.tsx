import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActivityList } from '@/components/activity/ActivityList';
import type { ActivitySectionProps } from '@/components/activity/ActivitySection';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useThankYouNotes } from '@/hooks/useThankYouNotes';

import { ThankYouNoteCard } from './ThankYouNoteCard';

export function ThankYouNotesSection({ segment, period, onChange, onAdd }: ActivitySectionProps): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const direction = segment === 'received' ? 'received' : 'given';
  const query = useThankYouNotes({ direction, period });
  const openReferralForm = () =>
    navigation.navigate('ReferralForm', { listAfterSave: { section: 'referrals', segment: 'given' } });
  const emptyStates = {
    given: {
      title: 'No thank-yous given yet',
      message: 'Closed business through a member? Thank them, and they earn the points.',
      action: { label: 'Write a thank-you', onPress: onAdd },
    },
    received: {
      title: 'No thank-yous received yet',
      message: 'They arrive when a referral of yours turns into business.',
      action: { label: 'Give a referral', onPress: () => runIfActive(openReferralForm) },
    },
  };

  return (
    <ActivityList
      pluralName="thank-yous"
      direction={direction}
      period={period}
      onChange={onChange}
      query={query}
      renderItem={(note) => <ThankYouNoteCard note={note} />}
      empty={{ ...ACTIVITY_ICONS.thankYouNote, ...emptyStates[direction] }}
    />
  );
}
