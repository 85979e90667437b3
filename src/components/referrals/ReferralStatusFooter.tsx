import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ScreenFooter } from '@/components/ui/Screen';
import { NEXT_REFERRAL_STEPS } from '@/constants/referrals';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useReferralStatusAction } from '@/hooks/useReferrals';
import type { Referral } from '@/types/api';
import { toLinkedReferral } from '@/utils/referrals';
import { getFirstName } from '@/utils/text';

/** The receiver's next steps: move the status forward, then thank the giver. */
export function ReferralStatusFooter({ referral }: { referral: Referral }): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const statusAction = useReferralStatusAction(referral);
  const { giver, status, contactName, thankYouNote } = referral;
  const nextStep = NEXT_REFERRAL_STEPS[status];
  const isSelfReferral = referral.type === 'self';
  const giverName = getFirstName(giver.fullName);
  const isLostButtonCompact = useIsNarrowScreen() && nextStep !== undefined;

  function openLinkedNoteForm(): void {
    const wonReferral = toLinkedReferral({ ...referral, status: 'closedWon' });
    navigation.navigate('ThankYouNoteForm', { toMember: giver, referral: wonReferral });
  }

  function openRepeatNoteForm(): void {
    const note = `More business from ${contactName}. Thank you again!`;
    navigation.navigate('ThankYouNoteForm', { toMember: giver, draft: { note } });
  }

  function markWon(): void {
    statusAction.run('closedWon');
    openLinkedNoteForm();
  }

  if (status === 'closedLost' || (thankYouNote && isSelfReferral)) return null;
  if (thankYouNote) {
    return (
      <ScreenFooter>
        <Button label="Thank again" icon="repeat" variant="secondary" onPress={() => runIfActive(openRepeatNoteForm)} />
      </ScreenFooter>
    );
  }
  if (status === 'closedWon') {
    return (
      <ScreenFooter>
        <Button
          label={isSelfReferral ? 'Add the value' : `Thank ${giverName}`}
          icon="heart"
          onPress={() => runIfActive(openLinkedNoteForm)}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Button
        label={isSelfReferral ? 'Won · add the value' : `Won · thank ${giverName}`}
        icon="heart"
        variant={nextStep ? 'secondary' : 'primary'}
        // While another status is being saved, this one would be ignored and the form would still open.
        isDisabled={statusAction.isRunning}
        onPress={() => runIfActive(markWon)}
      />
      <Row align="stretch">
        <Button
          label={isLostButtonCompact ? 'Lost' : 'Mark as lost'}
          accessibilityLabel="Mark as lost"
          variant="secondary"
          fill={!isLostButtonCompact}
          onPress={() => statusAction.run('closedLost')}
        />
        {nextStep && <Button label={nextStep.label} fill onPress={() => statusAction.run(nextStep.status)} />}
      </Row>
    </ScreenFooter>
  );
}
