import type { ReactNode } from 'react';

import { TestimonialCard } from '@/components/testimonials/TestimonialCard';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useVerifiedTestimonials } from '@/hooks/useTestimonials';
import type { ScreenProps } from '@/types/navigation';

export function MemberTestimonialsScreen({ route }: ScreenProps<'MemberTestimonials'>): ReactNode {
  const query = useVerifiedTestimonials(route.params.memberId);
  const subject = query.data?.[0]?.aboutMember;
  return (
    <Screen header={<ScreenHeader title="Testimonials" />}>
      <QueryList
        query={query}
        getKey={({ id }) => id}
        header={subject && <SectionHeading>{`About ${subject.fullName}`}</SectionHeading>}
        renderItem={(testimonial) => <TestimonialCard testimonial={testimonial} />}
        empty={{ ...ACTIVITY_ICONS.testimonial, title: 'No testimonials', message: 'None are on this profile now.' }}
      />
    </Screen>
  );
}
