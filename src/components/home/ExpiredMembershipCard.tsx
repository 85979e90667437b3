import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Layout';
import { ROLE_LABELS } from '@/constants/members';
import { MEMBERSHIP_EXPIRED_MESSAGE } from '@/constants/messages';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Home } from '@/types/api';
import { buildCallUrl } from '@/utils/contactLinks';
import { formatDate } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

type RenewalContact = NonNullable<Home['renewalContact']>;

export function ExpiredMembershipCard({ contact }: { contact: RenewalContact | null | undefined }): ReactNode {
  const { membershipExpiry } = useCurrentMember();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconDisc icon="hourglass" tone="danger" />
        <Column fill gap="xs">
          <AppText variant="bodyStrong" color="danger">
            {MEMBERSHIP_EXPIRED_MESSAGE}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {`It ended on ${formatDate(membershipExpiry)}. Your points are safe. Renew to log activity again.`}
          </AppText>
        </Column>
      </Row>
      {contact && <ContactButton contact={contact} />}
    </Card>
  );
}

function ContactButton({ contact: { id, fullName, role, phone } }: { contact: RenewalContact }): ReactNode {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  return (
    <Button
      label={`${phone ? 'Call' : 'Contact'} ${getFirstName(fullName)} (${ROLE_LABELS[role]})`}
      icon={phone ? 'call' : 'person'}
      size="small"
      onPress={() => (phone ? openLink(buildCallUrl(phone)) : navigation.navigate('Profile', { memberId: id }))}
    />
  );
}
