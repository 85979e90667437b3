import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { MemberSummary } from '@/types/api';

/** A row that shows a member and opens their profile. */
export function MemberLinkRow({ member, ...rowProps }: Partial<ListRowProps> & { member: MemberSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={member.fullName}
      subtitle={member.businessName}
      leading={<Avatar member={member} />}
      onPress={() => navigation.navigate('Profile', { memberId: member.id })}
      {...rowProps}
    />
  );
}
