import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { REFERRAL_HEATS, REFERRAL_STATUSES, REFERRAL_TYPES } from '@/constants/referrals';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Referral } from '@/types/api';
import type { IconName } from '@/types/ui';
import { buildCallUrl, buildEmailUrl, buildWhatsAppUrl, formatPhone, isEmailAddress } from '@/utils/contactLinks';
import { isReferralOpen } from '@/utils/referrals';

/** A longer contact name takes a smaller font, so that it does not fill the screen. */
const MAX_TITLE_LENGTH = 24;

function listContactLinks(contactInfo: string): { label: string; icon: IconName; url: string }[] {
  // The contact is blank once a member's data has been deleted.
  if (contactInfo === '') return [];
  if (isEmailAddress(contactInfo)) return [{ label: 'Email', icon: 'mail', url: buildEmailUrl(contactInfo) }];
  const callLink = { label: 'Call', icon: 'call', url: buildCallUrl(contactInfo) } as const;
  // WhatsApp needs the country code, which a number still in the outbox may lack.
  return contactInfo.startsWith('+')
    ? [callLink, { label: 'WhatsApp', icon: 'logo-whatsapp', url: buildWhatsAppUrl(contactInfo) }]
    : [callLink];
}

export function ReferralSummaryCard({ referral }: { referral: Referral }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Card>
      <Row wrap>
        <Pill {...REFERRAL_STATUSES[referral.status]} />
        {isReferralOpen(referral) && <Pill {...REFERRAL_HEATS[referral.heat]} />}
        <Pill label={REFERRAL_TYPES[referral.type].label} />
      </Row>
      <Column gap="xs">
        <AppText variant={referral.contactName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} selectable>
          {referral.contactName}
        </AppText>
        <AppText color="textSecondary" selectable>
          {referral.need}
        </AppText>
        <AppText variant="caption" color="textTertiary" selectable>
          {formatPhone(referral.contactInfo)}
        </AppText>
      </Column>
      <Row>
        {listContactLinks(referral.contactInfo).map(({ url, ...link }) => (
          <Button key={url} {...link} variant="secondary" size="small" fill onPress={() => openLink(url)} />
        ))}
      </Row>
    </Card>
  );
}
