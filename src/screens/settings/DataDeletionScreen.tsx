import type { ReactNode } from 'react';

import { NoticeCard, type Notice } from '@/components/settings/NoticeCard';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useAsyncAction, useConfirmedAction } from '@/hooks/useAsyncAction';
import { useCancelDeletion, useOwnDeletionRequest, useRequestDeletion } from '@/hooks/useDeletionRequests';
import { formatDate } from '@/utils/dates';

const ERASED_DATA: Notice = {
  title: 'What goes',
  icon: 'trash',
  tone: 'danger',
  items: [
    'Your profile, photo and sign-in.',
    'Testimonials by you and about you.',
    'The needs, notes and topics that you wrote.',
    'Your name, phone and email in referrals, notifications and history.',
  ],
};

const RETAINED_DATA: Notice = {
  title: 'What stays',
  icon: 'archive',
  tone: 'neutral',
  items: [
    'The dates and amounts of your records, under “Former member”.',
    'The points that other members earned with you.',
  ],
};

export function DataDeletionScreen(): ReactNode {
  const query = useOwnDeletionRequest();
  const openRequest = query.data?.request;
  const { mutateAsync: requestDeletion } = useRequestDeletion();
  const cancellation = useAsyncAction(useCancelDeletion().mutateAsync);
  const submission = useConfirmedAction(
    {
      title: 'Request deletion?',
      message: 'A leader can complete it at any time from now. After that you can’t sign in, and it can’t be undone.',
      confirmLabel: 'Request deletion',
      isDestructive: true,
    },
    () => requestDeletion(),
  );

  return (
    <Screen header={<ScreenHeader title="Delete my data" />}>
      <QueryContent query={query} skeleton={<CardsSkeleton count={2} />}>
        {({ request }) => (
          <>
            {request ? (
              <Banner
                tone="warning"
                icon="hourglass-outline"
                message={`Your data will be deleted by ${formatDate(request.dueOn)}. You can cancel until it is done.`}
              />
            ) : (
              <AppText color="textSecondary">
                A chapter leader completes your request within 30 days. Until then you can cancel it here.
              </AppText>
            )}
            <NoticeCard {...ERASED_DATA} />
            <NoticeCard {...RETAINED_DATA} />
          </>
        )}
      </QueryContent>
      {query.data && (
        <ScreenFooter>
          {openRequest ? (
            <Button
              label="Cancel my request"
              isLoading={cancellation.isRunning}
              onPress={() => cancellation.run(openRequest.id)}
            />
          ) : (
            <Button
              label="Request deletion"
              variant="danger"
              isLoading={submission.isRunning}
              onPress={submission.run}
            />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}
