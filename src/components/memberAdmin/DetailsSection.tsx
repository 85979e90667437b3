import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextButton } from '@/components/ui/TextButton';
import { CATEGORY_LABELS } from '@/constants/members';
import type { AdminMember } from '@/types/api';
import { formatPhone, formatWebsite } from '@/utils/contactLinks';
import { formatDate } from '@/utils/dates';
import { formatNumber } from '@/utils/text';

export function DetailsSection({ member }: { member: AdminMember }): ReactNode {
  const navigation = useNavigation();
  const hasProfile = !member.accessRevokedAt && !member.isPendingApproval;
  const details = {
    Email: member.email,
    Phone: member.phone ? formatPhone(member.phone) : 'Not added',
    Speciality: member.speciality,
    Category: CATEGORY_LABELS[member.category],
    City: member.city,
    Website: member.website && formatWebsite(member.website),
    Joined: formatDate(member.joinedOn),
    // The hero card shows this date for every other member.
    'Membership until': member.accessRevokedAt && formatDate(member.membershipExpiry),
    Points: formatNumber(member.points),
  };
  const openProfile = (): void => navigation.navigate('Profile', { memberId: member.id });

  return (
    <>
      <SectionHeading trailing={hasProfile && <TextButton isInline label="View profile" onPress={openProfile} />}>
        Details
      </SectionHeading>
      <RowGroup>
        {Object.entries(details).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
    </>
  );
}
