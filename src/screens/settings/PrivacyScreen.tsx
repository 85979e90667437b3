import type { ReactNode } from 'react';

import { NoticeCard, type Notice } from '@/components/settings/NoticeCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';

const NOTICES: Notice[] = [
  {
    title: 'What Mandali keeps',
    icon: 'folder-open',
    tone: 'primary',
    items: [
      'Your name, email, phone, photo and business details.',
      'The 1-to-1s, referrals, thank-yous, inductions and testimonials that you are part of, your attendance and your points.',
      'From your phone, only the contact or photo that you choose. Your address book is never uploaded.',
    ],
  },
  {
    title: 'Who sees it',
    icon: 'eye',
    tone: 'info',
    items: [
      'Any member can see your profile, your points and the testimonials that you have approved.',
      'Only you and the other member can read a referral’s contact and need, a thank-you’s note or a 1-to-1’s topics.',
      'Your chapter’s leaders and Super Admins see who logged what with whom, the date, amount and points, and your attendance.',
    ],
  },
  {
    title: 'Where it goes',
    icon: 'lock-closed',
    tone: 'success',
    items: [
      'It travels encrypted, and is stored on your organisation’s own server.',
      'The assistant runs on that server too, and does not store your messages.',
      'Notifications pass through Apple or Google. They can name a member, but never carry an amount or contact details.',
      'If the app crashes, a report may go to Sentry. It carries a random member number and your phone’s model, and nothing that you typed.',
    ],
  },
  {
    title: 'Your choices',
    icon: 'options',
    tone: 'violet',
    items: [
      'Edit your profile or hide a testimonial at any time.',
      'Ask for your data to be deleted in Settings. It is done within 30 days.',
    ],
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Privacy notice" />} hasConnectionBanner={false}>
      <ScrollContent>
        {NOTICES.map((notice) => (
          <NoticeCard key={notice.title} {...notice} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
