import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Layout';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Member } from '@/types/api';
import { buildCallUrl, buildEmailUrl, buildWhatsAppUrl } from '@/utils/contactLinks';
import { toMemberSummary } from '@/utils/memberSummary';

/** An action that has no data behind it is left out. */
export function ContactTiles({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const runIfActive = useRunIfActive();
  const { phone, email } = member;
  const openReferralForm = () => navigation.navigate('ReferralForm', { receiver: toMemberSummary(member) });
  return (
    <Row>
      {phone !== null && (
        <ActionTile label="Call" icon="call" tone="info" onPress={() => openLink(buildCallUrl(phone))} />
      )}
      {email !== null && (
        <ActionTile label="Email" icon="mail" tone="violet" onPress={() => openLink(buildEmailUrl(email))} />
      )}
      {phone !== null && (
        <ActionTile
          label="WhatsApp"
          icon="logo-whatsapp"
          tone="success"
          onPress={() => openLink(buildWhatsAppUrl(phone))}
        />
      )}
      {member.status !== 'expired' && (
        <ActionTile {...ACTIVITY_ICONS.referral} label="Refer" onPress={() => runIfActive(openReferralForm)} />
      )}
    </Row>
  );
}
