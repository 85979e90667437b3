import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { MemberSummary } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';

interface TestimonialPartyProps {
  member: MemberSummary;
  title?: string;
  caption: string;
}

/** The author or subject on a testimonial's card. It pushes their profile, so Back returns to an open profile. */
export function TestimonialParty({ member, title = member.fullName, caption }: TestimonialPartyProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return (
    <Touchable onPress={() => navigation.push('Profile', { memberId: member.id })} style={styles.target}>
      <Avatar member={member} size={36} />
      <Column fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textTertiary" numberOfLines={1}>
          {caption}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
