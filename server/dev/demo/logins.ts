export const DEMO_LOGINS = {
  member: 'priya@example.com',
  president: 'meera@example.com',
  vp: 'arjun@example.com',
  treasury: 'farhan@example.com',
  superAdmin: 'lakshmi@example.com',
  expiredMember: 'anil@example.com',
  invitedMember: 'gauri@example.com',
} as const;
