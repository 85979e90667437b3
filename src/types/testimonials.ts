export interface TestimonialDraft {
  id: string;
  text: string;
  /** True when the server already has the testimonial. */
  isEdit: boolean;
}
