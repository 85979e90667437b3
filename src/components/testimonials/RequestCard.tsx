import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useConfirmedAction } from '@/hooks/useAsyncAction';
import { useCurrentMember, useRunIfActive, useToday } from '@/hooks/useCurrentMember';
import { useCloseTestimonialRequest } from '@/hooks/useTestimonials';
import type { Testimonial } from '@/types/api';
import { formatDayDistance } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

import { TestimonialParty } from './TestimonialParty';

/** An open request, to the signed-in member or from them. */
export function RequestCard({ testimonial: request }: { testimonial: Testimonial }): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const isIncoming = request.authorId === useCurrentMember().id;
  const counterpart = isIncoming ? request.aboutMember : request.author;
  const firstName = getFirstName(counterpart.fullName);
  const age = formatDayDistance(request.createdAt, useToday());
  const closeLabel = isIncoming ? 'Decline' : 'Withdraw';

  const { mutateAsync: closeRequest } = useCloseTestimonialRequest(
    request.id,
    isIncoming ? 'Request declined' : 'Request withdrawn',
  );
  const closing = useConfirmedAction(
    {
      title: `${closeLabel} this request?`,
      message: `It will be removed for both of you, and ${firstName} will be told.`,
      confirmLabel: closeLabel,
      isDestructive: true,
    },
    () => closeRequest(),
  );
  const openForm = () => navigation.navigate('TestimonialForm', { aboutMember: counterpart });

  return (
    <Card>
      <Row>
        <TestimonialParty member={counterpart} caption={counterpart.businessName} />
      </Row>
      <AppText color="textSecondary">
        {isIncoming
          ? `${firstName} asked you for a testimonial ${age}.`
          : `You asked ${firstName} for a testimonial ${age}.`}
      </AppText>
      <Row>
        <Button
          label={closeLabel}
          variant="secondary"
          size="small"
          fill
          isLoading={closing.isRunning}
          onPress={() => runIfActive(closing.run)}
        />
        {isIncoming && (
          <Button label="Write it" icon="create-outline" size="small" fill onPress={() => runIfActive(openForm)} />
        )}
      </Row>
    </Card>
  );
}
