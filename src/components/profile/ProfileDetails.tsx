import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Member } from '@/types/api';
import { formatPhone, formatWebsite } from '@/utils/contactLinks';
import { formatDate } from '@/utils/dates';

export function ProfileDetails({ member }: { member: Member }): ReactNode {
  const { speciality, phone, email, website, status } = member;
  return (
    <RowGroup>
      {speciality !== '' && <DetailRow label="Speciality" value={speciality} />}
      <DetailRow label="Chapter" value={member.chapterName} />
      {phone !== null && <DetailRow label="Phone" value={formatPhone(phone)} />}
      {email !== null && <DetailRow label="Email" value={email} />}
      {website !== null && <WebsiteRow url={website} />}
      <DetailRow
        label="Membership"
        value={`${status === 'expired' ? 'Ended' : 'Until'} ${formatDate(member.membershipExpiry)}`}
      />
    </RowGroup>
  );
}

function WebsiteRow({ url }: { url: string }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.row}>
      <AppText variant="caption" color="textTertiary">
        Website
      </AppText>
      <AppText variant="captionStrong" color="primary" align="right" numberOfLines={1} style={styles.address}>
        {formatWebsite(url)}
      </AppText>
      <Icon name="open-outline" size={15} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  address: { flex: 1, marginLeft: SPACING.md },
});
