import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FailedEntryActions } from '@/components/outbox/FailedEntryActions';
import { Button } from '@/components/ui/Button';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import type { ListedTestimonial } from '@/hooks/useTestimonials';
import { toEditDraft } from '@/utils/testimonials';

import { TestimonialCard } from './TestimonialCard';

/** A testimonial that the signed-in member wrote. */
export function WrittenCard({ testimonial }: { testimonial: ListedTestimonial }): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const { aboutMember, outboxEntry } = testimonial;
  const openForm = () => navigation.navigate('TestimonialForm', { aboutMember, draft: toEditDraft(testimonial) });
  return (
    <TestimonialCard testimonial={testimonial} party="aboutMember">
      {outboxEntry?.status === 'failed' && <FailedEntryActions entry={outboxEntry} />}
      {!outboxEntry && (
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          size="small"
          onPress={() => runIfActive(openForm)}
        />
      )}
    </TestimonialCard>
  );
}
