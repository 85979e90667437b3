import type { ReactNode } from 'react';

import { SectionControls, type ActivitySectionProps } from '@/components/activity/ActivitySection';
import { Button } from '@/components/ui/Button';
import { QueryList } from '@/components/ui/QueryList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useMemberPicker } from '@/hooks/usePickers';
import { useRequestTestimonial, useTestimonials } from '@/hooks/useTestimonials';
import { toOptions } from '@/utils/options';

import { ReceivedCard } from './ReceivedCard';
import { RequestCard } from './RequestCard';
import { WrittenCard } from './WrittenCard';

const SEGMENT_OPTIONS = toOptions({ requests: 'Requests', received: 'Received', written: 'Written' });
const CARDS = { requests: RequestCard, received: ReceivedCard, written: WrittenCard };
const EMPTY_MESSAGES = {
  requests: { title: 'No open requests', message: 'Done good work for a member? Ask them to say so.' },
  received: { title: 'No testimonials yet', message: 'Those you approve show on your profile, in every chapter.' },
  written: { title: 'You haven’t written one yet', message: 'A few honest lines help a member win their next client.' },
};

export function TestimonialsSection({ segment: requestedSegment, onChange, onAdd }: ActivitySectionProps): ReactNode {
  const segment = SEGMENT_OPTIONS.find(({ value }) => value === requestedSegment)?.value ?? 'requests';
  const query = useTestimonials(segment);
  const runIfActive = useRunIfActive();
  const openMemberPicker = useMemberPicker();
  const request = useAsyncAction(useRequestTestimonial().mutateAsync);
  const SegmentCard = CARDS[segment];

  const pickAuthor = () =>
    openMemberPicker({ title: 'Who should write it?', expiredMessage: 'Can’t write testimonials' }, request.run);
  const requestAction = { label: 'Ask for a testimonial', onPress: () => runIfActive(pickAuthor) };
  const emptyAction = segment === 'written' ? { label: 'Write one', onPress: onAdd } : requestAction;
  const hasRequests = segment === 'requests' && Boolean(query.data?.length);

  return (
    <>
      <SectionControls>
        <SegmentedControl
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={(value) => onChange({ segment: value })}
        />
      </SectionControls>
      <QueryList
        key={segment}
        query={query}
        getKey={({ id }) => id}
        header={
          hasRequests && (
            <Button
              {...requestAction}
              icon="ribbon-outline"
              variant="secondary"
              size="small"
              isLoading={request.isRunning}
            />
          )
        }
        renderItem={(testimonial) => <SegmentCard testimonial={testimonial} />}
        empty={{ ...ACTIVITY_ICONS.testimonial, ...EMPTY_MESSAGES[segment], action: emptyAction }}
      />
    </>
  );
}
