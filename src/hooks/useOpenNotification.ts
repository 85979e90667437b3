import { useNavigation } from '@react-navigation/native';

import type { NotificationKind } from '@/types/api';
import type { ActivityParams } from '@/types/navigation/core';

import { useOpenTab } from './useOpenTab';

/** Returns a function that opens a notification's record. A kind that this release does not know opens the inbox. */
export function useOpenNotification(): (notification: { kind: string; targetId: string | null }) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();

  const openReferral = (id: string) => navigation.navigate('ReferralDetail', { id });
  const openInduction = (id: string) => navigation.navigate('InductionDetail', { id });
  const openProfile = (memberId: string) => navigation.navigate('Profile', { memberId });
  const openHome = () => openTab({ screen: 'Home' });
  const openTestimonials = (segment: ActivityParams['segment']) =>
    openTab({ screen: 'Activity', params: { section: 'testimonials', segment } });

  const openers: Record<NotificationKind, (targetId: string) => void> = {
    referralReceived: openReferral,
    referralStatusChanged: openReferral,
    referralReminder: openReferral,
    thankYouReceived: (id) => navigation.navigate('ThankYouNoteDetail', { id }),
    oneToOneLogged: (id) => navigation.navigate('OneToOneDetail', { id }),
    // The record itself is gone, and the inbox shows the leader's reason.
    recordVoided: () => navigation.navigate('Notifications'),
    inductionPending: openInduction,
    inductionApproved: openInduction,
    inductionRejected: openInduction,
    testimonialRequested: () => openTestimonials('requests'),
    testimonialRequestWithdrawn: () => openTestimonials('requests'),
    testimonialDeclined: () => openTestimonials('requests'),
    testimonialWritten: () => openTestimonials('received'),
    testimonialApproved: () => openTestimonials('written'),
    testimonialHidden: () => openTestimonials('written'),
    chapterMeetingChanged: () => navigation.navigate('MeetingSchedule'),
    // Home names the leader who can renew the membership.
    membershipExpiring: openHome,
    membershipExpired: openHome,
    membershipRenewed: openProfile,
    roleChanged: openProfile,
    deletionRequested: () => navigation.navigate('DeletionRequests'),
  };

  return ({ kind, targetId }) => {
    if (kind in openers) openers[kind as NotificationKind](targetId ?? '');
    else navigation.navigate('Notifications');
  };
}
