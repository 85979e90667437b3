import { useNavigation } from '@react-navigation/native';

import type { AssistantScreen } from '@/types/api';
import type { ActivityParams, TabParamList } from '@/types/navigation/core';
import type { Action } from '@/types/ui';

import { useCurrentMember, useRunIfActive } from './useCurrentMember';
import { useOpenTab } from './useOpenTab';

/** The button for each screen that the assistant can point to. */
export function useAssistantLinks(): Record<AssistantScreen, Action> {
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const runIfActive = useRunIfActive();
  const runIfActiveLeader = useRunIfActive('admin');
  const { id: memberId } = useCurrentMember();

  const createLink = (label: string, onPress: () => void): Action => ({ label, onPress });
  const createActivityLink = (label: string, params?: ActivityParams) =>
    createLink(label, () => openTab({ screen: 'Activity', params }));
  const createScoreLink = (label: string, params: TabParamList['Score']) =>
    createLink(label, () => openTab({ screen: 'Score', params }));
  const createFormLink = (label: string, openForm: () => void) => createLink(label, () => runIfActive(openForm));

  return {
    home: createLink('Open Home', () => openTab({ screen: 'Home' })),
    activity: createActivityLink('Open Activity'),
    givenReferrals: createActivityLink('See given referrals', { section: 'referrals', segment: 'given' }),
    receivedReferrals: createActivityLink('See received referrals', { section: 'referrals', segment: 'received' }),
    testimonialRequests: createActivityLink('Open testimonials', { section: 'testimonials', segment: 'requests' }),
    receivedTestimonials: createActivityLink('Open testimonials', { section: 'testimonials', segment: 'received' }),
    writtenTestimonials: createActivityLink('Open testimonials', { section: 'testimonials', segment: 'written' }),
    referralForm: createFormLink('Give a referral', () => navigate('ReferralForm')),
    thankYouNoteForm: createFormLink('Write a thank-you', () => navigate('ThankYouNoteForm')),
    oneToOneForm: createFormLink('Log a 1-to-1', () => navigate('OneToOneForm')),
    inductionForm: createFormLink('Log an induction', () => navigate('InductionForm')),
    leaderboard: createScoreLink('Open the leaderboard', { section: 'leaderboard' }),
    metrics: createScoreLink('Open Metrics', { section: 'metrics' }),
    pointsHistory: createScoreLink('Open points history', { section: 'history' }),
    howPointsWork: createLink('See how points work', () => navigate('HowPointsWork')),
    directory: createLink('Open the directory', () => openTab({ screen: 'Directory' })),
    ownProfile: createLink('Open your profile', () => navigate('Profile', { memberId })),
    editProfile: createLink('Edit your profile', () => navigate('EditProfile')),
    settings: createLink('Open Settings', () => navigate('Settings')),
    notifications: createLink('Open notifications', () => navigate('Notifications')),
    outbox: createLink('Open the outbox', () => navigate('Outbox')),
    privacy: createLink('Read the privacy notice', () => navigate('Privacy')),
    dataDeletion: createLink('Open data deletion', () => navigate('DataDeletion')),
    meetingSchedule: createLink('Open the schedule', () => navigate('MeetingSchedule')),
    adminMembers: createLink('Open Members', () => navigate('AdminMembers')),
    expiringMembers: createLink('See expiring members', () => navigate('AdminMembers', { filter: 'expiring' })),
    expiredMembers: createLink('See expired members', () => navigate('AdminMembers', { filter: 'expired' })),
    invitedMembers: createLink('See invited members', () => navigate('AdminMembers', { filter: 'invited' })),
    inviteMember: createLink('Invite a member', () => runIfActiveLeader(() => navigate('InviteMember'))),
    rosterImport: createLink('Import a roster', () => runIfActiveLeader(() => navigate('RosterImport'))),
    highlights: createLink('Open Highlights', () => navigate('Highlights')),
    meetingSettings: createLink('Open meeting settings', () => navigate('MeetingSettings')),
    rollCall: createLink('Take attendance', () => navigate('RollCall')),
    attendanceReport: createLink('Open the attendance report', () => navigate('AttendanceReport')),
    chapterReport: createLink('Open the chapter report', () => navigate('ChapterReport')),
    activityReview: createLink('Open activity review', () => navigate('ActivityReview')),
    deletionRequests: createLink('Open deletion requests', () => navigate('DeletionRequests')),
    chapters: createLink('Open Chapters', () => navigate('Chapters')),
    scoringSettings: createLink('Edit points and tiers', () => navigate('ScoringSettings')),
  };
}
