import type { PropsWithChildren, ReactNode } from 'react';

import { OutboxPill } from '@/components/outbox/OutboxPill';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { TESTIMONIAL_STATUS_PILLS } from '@/constants/testimonials';
import { useToday } from '@/hooks/useCurrentMember';
import type { ListedTestimonial } from '@/hooks/useTestimonials';
import { formatDay } from '@/utils/dates';

import { TestimonialParty } from './TestimonialParty';

interface TestimonialCardProps extends PropsWithChildren {
  testimonial: ListedTestimonial;
  /** The member whom the card names. */
  party?: 'author' | 'aboutMember';
}

/** A quote with one of its parties and its status. The children are its buttons. */
export function TestimonialCard({ testimonial, party = 'author', children }: TestimonialCardProps): ReactNode {
  const today = useToday();
  const member = testimonial[party];
  const day = formatDay(testimonial.createdAt, today);
  return (
    <Card>
      <AppText variant="quote" selectable>{`“${testimonial.text}”`}</AppText>
      <Row>
        {party === 'author' ? (
          <TestimonialParty member={member} caption={member.businessName || day} />
        ) : (
          <TestimonialParty member={member} title={`About ${member.fullName}`} caption={day} />
        )}
        <OutboxPill
          entry={testimonial.outboxEntry}
          fallback={<Pill {...TESTIMONIAL_STATUS_PILLS[testimonial.status]} />}
        />
      </Row>
      {children}
    </Card>
  );
}
