import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useUpdateTestimonialStatus } from '@/hooks/useTestimonials';
import type { Testimonial } from '@/types/api';

import { TestimonialCard } from './TestimonialCard';

/** A testimonial about the signed-in member. An expired member can hide it, but not show it. */
export function ReceivedCard({ testimonial }: { testimonial: Testimonial }): ReactNode {
  const runIfActive = useRunIfActive();
  const { mutateAsync, variables: requestedStatus } = useUpdateTestimonialStatus(testimonial);
  const { run: updateStatus, isRunning } = useAsyncAction(mutateAsync);
  const { status } = testimonial;
  return (
    <TestimonialCard testimonial={testimonial}>
      <Row>
        {status !== 'hidden' && (
          <Button
            label="Hide"
            icon="eye-off-outline"
            variant="secondary"
            size="small"
            fill
            isLoading={isRunning && requestedStatus === 'hidden'}
            onPress={() => updateStatus('hidden')}
          />
        )}
        {status !== 'verified' && (
          <Button
            label={status === 'hidden' ? 'Show on my profile' : 'Approve'}
            icon={status === 'hidden' ? 'eye-outline' : 'checkmark'}
            variant={status === 'hidden' ? 'secondary' : 'primary'}
            size="small"
            fill
            isLoading={isRunning && requestedStatus === 'verified'}
            onPress={() => runIfActive(() => updateStatus('verified'))}
          />
        )}
      </Row>
    </TestimonialCard>
  );
}
