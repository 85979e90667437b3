import type { ActivitySection } from '@/components/activity/ActivitySection';
import { TestimonialsSection } from '@/components/testimonials/TestimonialsSection';

export const testimonialSections: ActivitySection[] = [
  {
    value: 'testimonials',
    label: 'Testimonials',
    addLabel: 'Write a testimonial',
    openForm: (navigation) => navigation.navigate('TestimonialForm'),
    Content: TestimonialsSection,
  },
];
