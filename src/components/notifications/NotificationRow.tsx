import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { ACTIVITY_ICONS, type ActivityIcon } from '@/constants/activity';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useToday } from '@/hooks/useCurrentMember';
import type { InboxNotification, NotificationKind } from '@/types/api';
import { formatTimestamp } from '@/utils/dates';

/** A newer server can send a kind that this release does not know. */
const DEFAULT_ICON: ActivityIcon = { icon: 'notifications', tone: 'primary' };

const ICONS: Record<NotificationKind, ActivityIcon> = {
  referralReceived: ACTIVITY_ICONS.referralReceived,
  referralStatusChanged: ACTIVITY_ICONS.referral,
  referralReminder: { icon: 'flame', tone: 'danger' },
  thankYouReceived: ACTIVITY_ICONS.thankYouNote,
  oneToOneLogged: ACTIVITY_ICONS.oneToOne,
  recordVoided: { icon: 'ban', tone: 'danger' },
  inductionPending: ACTIVITY_ICONS.induction,
  inductionApproved: ACTIVITY_ICONS.induction,
  inductionRejected: ACTIVITY_ICONS.induction,
  testimonialRequested: ACTIVITY_ICONS.testimonial,
  testimonialRequestWithdrawn: ACTIVITY_ICONS.testimonial,
  testimonialDeclined: ACTIVITY_ICONS.testimonial,
  testimonialWritten: ACTIVITY_ICONS.testimonial,
  testimonialApproved: ACTIVITY_ICONS.testimonial,
  testimonialHidden: ACTIVITY_ICONS.testimonial,
  chapterMeetingChanged: { icon: 'calendar', tone: 'info' },
  membershipExpiring: { icon: 'hourglass', tone: 'warning' },
  membershipExpired: { icon: 'hourglass', tone: 'danger' },
  membershipRenewed: { icon: 'refresh', tone: 'success' },
  roleChanged: { icon: 'shield-checkmark', tone: 'primary' },
  deletionRequested: { icon: 'trash', tone: 'danger' },
};

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: InboxNotification;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { kind, title, body, isRead, createdAt } = notification;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc {...(ICONS[kind] ?? DEFAULT_ICON)} />
      <Column fill>
        <AppText variant={isRead ? 'body' : 'bodyStrong'}>{title}</AppText>
        {body !== '' && (
          <AppText variant="caption" color="textSecondary">
            {body}
          </AppText>
        )}
        <AppText variant="caption" color="textTertiary">
          {formatTimestamp(createdAt, today)}
        </AppText>
      </Column>
      {!isRead && <View aria-label="Unread" style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  unreadDot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
