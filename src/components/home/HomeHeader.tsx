import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useGreeting } from '@/hooks/useGreeting';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { getFirstName } from '@/utils/text';

export function HomeHeader({ unreadCount = 0 }: { unreadCount?: number }): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const timeOfDayGreeting = useGreeting();
  const greeting = useIsNarrowScreen() ? 'Hello' : timeOfDayGreeting;
  return (
    <Row gap="md">
      <Touchable aria-label="Your profile" onPress={() => navigation.navigate('Profile', { memberId: member.id })}>
        <Avatar member={member} />
      </Touchable>
      <Column fill>
        <AppText variant="heading" role="heading" numberOfLines={2}>
          {greeting}, {getFirstName(member.fullName)}
        </AppText>
        <AppText variant="caption" color="textTertiary" numberOfLines={1}>
          {member.chapterName}
        </AppText>
      </Column>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </Row>
  );
}
