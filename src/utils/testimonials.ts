import type { Testimonial } from '@/types/api';
import type { TestimonialDraft } from '@/types/testimonials';

export function toEditDraft({ id, text }: Testimonial): TestimonialDraft {
  return { id, text: text ?? '', isEdit: true };
}
