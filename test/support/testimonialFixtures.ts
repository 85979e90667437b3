export const TESTIMONIAL_TEXT = 'Bala turned our festive order around in nine days.';

/** Writes a testimonial, which its subject then moves to `status`. */
export async function writeTestimonial(author, subject, status = 'written', text = TESTIMONIAL_TEXT) {
  const id = crypto.randomUUID();
  await author.api.post('/testimonials', { id, aboutMemberId: subject.id, text });
  if (status !== 'written') await subject.api.put(`/testimonials/${id}/status`, { status });
}

export function requestTestimonial(subject, author) {
  return subject.api.post('/testimonials/requests', { id: crypto.randomUUID(), authorId: author.id });
}
