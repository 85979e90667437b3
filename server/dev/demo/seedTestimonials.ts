import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { TestimonialStatus } from '../../src/database/schema.generated.js';
import {
  requestTestimonial,
  updateTestimonialStatus,
  writeTestimonial,
} from '../../src/features/testimonials/service.js';
import { addToDate } from '../../src/utils/dates.js';
import { getDemoMember, runAsMember, type DemoContext } from './context.js';

type DemoTestimonial = [author: string, subject: string, ageDays: number, status: TestimonialStatus, text?: string];

const UNREAD_AGE_DAYS = 3;

// prettier-ignore
const DEMO_TESTIMONIALS: DemoTestimonial[] = [
  ['maria', 'priya', 260, 'verified', 'Our cake boxes used to soften in the monsoon. Priya tested three coatings at her own cost, and delivery complaints have all but stopped.'],
  ['sunita', 'priya', 150, 'verified', 'We needed export cartons with labels in two languages. Priya caught a mistake in our artwork that would have held the whole shipment at customs.'],
  ['dev', 'priya', 62, 'verified', 'Priya turned our festive order around in nine days, and not one carton came back.'],
  ['neha', 'meera', 205, 'verified', 'Meera redid our clinic over four weekends, so we never closed for a day. Nervous patients now tell us that the waiting room calms them.'],
  ['vikram', 'meera', 120, 'hidden', 'Good to work with on site. Drawings came on time and the bills were cleared promptly.'],
  ['arjun', 'meera', 1, 'written', 'Meera fitted 60 desks into a floor planned for 45, and it feels roomier than before. She finished a week early and within the quote.'],
  ['meera', 'farhan', 95, 'verified', 'Farhan found two years of GST credit that we had never claimed, and explained every step in plain words.'],
  ['joseph', 'farhan', 310, 'verified', 'A tax notice arrived on a Friday evening. Farhan had the reply filed by Monday noon, and that was the last we heard of it.'],
  ['kunal', 'farhan', 180, 'verified', 'Our investors finished their due diligence in eight days, because Farhan had kept every book ready for it.'],
  ['zoya', 'farhan', 40, 'verified', 'I have sent three exporters from Mumbai to Farhan. All three called to thank me, and all three are still with him.'],
  ['priya', 'arjun', 130, 'verified', 'Arjun moved our billing to the cloud in one night. The plant did not lose an hour, and our IT costs fell by a third.'],
  ['ritu', 'simran', 75, 'verified', 'It rained on our open-air dealer meet. Simran had 300 guests seated indoors in twenty minutes, and they thought it was the plan.'],
  ['simran', 'dev', 55, 'verified', 'Eight hundred Diwali hampers went to eleven cities, each one fresh and on time. Dev is the only supplier whom I never have to chase.'],
  ['meera', 'kavya', 2, 'requested'],
  ['joseph', 'priya', 5, 'requested'],
];

async function seedTestimonial(
  demo: DemoContext,
  [authorName, subjectName, ageDays, status, text]: DemoTestimonial,
): Promise<void> {
  const id = randomUUID();
  const date = addToDate(demo.today, { days: -ageDays });
  const author = getDemoMember(demo, `${authorName}@example.com`);
  const subject = getDemoMember(demo, `${subjectName}@example.com`);

  if (text === undefined) {
    await runAsMember(demo, subject, date, (context) => requestTestimonial(context, { id, authorId: author.id }));
  } else {
    await runAsMember(demo, author, date, (context) =>
      writeTestimonial(context, { id, aboutMemberId: subject.id, text }),
    );
  }
  if (status === 'verified' || status === 'hidden') {
    await runAsMember(demo, subject, date, (context) => updateTestimonialStatus(context, id, { status }));
  }

  const createdAt = sql<string>`now() - make_interval(days => ${ageDays})`;
  await demo.transaction.updateTable('testimonials').set({ createdAt }).where('id', '=', id).execute();
  await demo.transaction
    .updateTable('notifications')
    .set({ createdAt, readAt: ageDays > UNREAD_AGE_DAYS ? createdAt : null })
    .where('targetId', '=', id)
    .execute();
}

export async function seedTestimonials(demo: DemoContext): Promise<void> {
  for (const testimonial of DEMO_TESTIMONIALS) await seedTestimonial(demo, testimonial);
}
