export const CHAPTER_ADMIN_AREAS = [
  {
    screen: 'AdminMembers',
    title: 'Members',
    description: 'Invites, roles and renewals',
    icon: 'people',
    tone: 'primary',
  },
  { screen: 'RollCall', title: 'Attendance', description: 'Roll call and reports', icon: 'checkbox', tone: 'success' },
  { screen: 'Highlights', title: 'Highlights', description: 'Updates shown on Home', icon: 'images', tone: 'violet' },
  {
    screen: 'MeetingSettings',
    title: 'Meeting settings',
    description: 'Weekly schedule and changes',
    icon: 'calendar',
    tone: 'info',
  },
  {
    screen: 'ChapterReport',
    title: 'Chapter report',
    description: 'Activity per member',
    icon: 'stats-chart',
    tone: 'warning',
  },
  {
    screen: 'ActivityReview',
    title: 'Activity review',
    description: 'Check or void a record',
    icon: 'shield-checkmark',
    tone: 'primary',
  },
  {
    screen: 'DeletionRequests',
    title: 'Deletion requests',
    description: 'Complete within 30 days',
    icon: 'trash',
    tone: 'danger',
  },
] as const;

export const SUPER_ADMIN_AREAS = [
  { screen: 'Chapters', title: 'Chapters', description: 'Create or edit a chapter', icon: 'business', tone: 'info' },
  {
    screen: 'ScoringSettings',
    title: 'Points and tiers',
    description: 'The same for every chapter',
    icon: 'trophy',
    tone: 'warning',
  },
] as const;

export type AdminArea = (typeof CHAPTER_ADMIN_AREAS | typeof SUPER_ADMIN_AREAS)[number];
