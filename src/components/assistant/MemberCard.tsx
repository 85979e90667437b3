import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MemberLinkRow } from '@/components/members/MemberLinkRow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { AssistantMemberCard } from '@/types/api';
import { buildCallUrl } from '@/utils/contactLinks';

export function MemberCard({ card: { member, detail, phone, action } }: { card: AssistantMemberCard }): ReactNode {
  const { navigate } = useNavigation();
  const openLink = useOpenLink();
  const runIfActive = useRunIfActive();
  const callLabel = `Call ${member.fullName}`;
  const callMember = phone ? () => openLink(buildCallUrl(phone)) : undefined;

  if (action !== 'refer' && action !== 'logOneToOne') {
    return (
      <MemberLinkRow
        member={member}
        subtitle={detail}
        onPress={() => navigate(action === 'manage' ? 'AdminMember' : 'Profile', { memberId: member.id })}
        control={
          callMember && <IconButton icon="call-outline" variant="tinted" label={callLabel} onPress={callMember} />
        }
      />
    );
  }

  const { label, icon, openForm } =
    action === 'refer'
      ? { ...ACTIVITY_ICONS.referral, label: 'Refer', openForm: () => navigate('ReferralForm', { receiver: member }) }
      : {
          ...ACTIVITY_ICONS.oneToOne,
          label: '1-to-1',
          openForm: () => navigate('OneToOneForm', { withMember: member }),
        };
  const buttonProps = { variant: 'secondary', size: 'small', fill: true } as const;
  return (
    <Column>
      <MemberLinkRow member={member} subtitle={detail} />
      <Row>
        {callMember && (
          <Button {...buttonProps} icon="call" label="Call" accessibilityLabel={callLabel} onPress={callMember} />
        )}
        <Button
          {...buttonProps}
          icon={icon}
          label={label}
          accessibilityLabel={`${label}: ${member.fullName}`}
          onPress={() => runIfActive(openForm)}
        />
      </Row>
    </Column>
  );
}
