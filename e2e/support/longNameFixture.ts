import { logOneToOne, writeThankYouNote } from '../../test/support/activityFixtures';
import { createChapterMembers, getDateFromToday, giveReferral } from '../../test/support/fixtures';

/** A member whose activity has a 45-character name, a Devanagari name and the largest amount. */
export async function createLongNameFixture() {
  const [member, longNamedMember, devanagariMember] = await createChapterMembers(
    { fullName: 'Asha Rao' },
    {
      fullName: 'Venkatanarasimha Subramaniam Krishnamoorthy V',
      businessName: 'Sri Venkateswara Precision Engineering Works',
    },
    { fullName: 'सुनीता देशपांडे', businessName: 'देशपांडे मसाले' },
  );
  const referral = await giveReferral(longNamedMember, member, { contactName: 'राजेंद्र कुलकर्णी' });
  await writeThankYouNote(member, devanagariMember, { amountInr: '9999.99', note: 'ओळख करून दिल्याबद्दल धन्यवाद!' });
  await writeThankYouNote(member, longNamedMember, { amountInr: '100000000', referralId: referral.id });
  await giveReferral(longNamedMember, member, { contactName: 'Dr. Annapoorneshwari Balasubramanian Iyengar' });
  await logOneToOne(member, longNamedMember, { date: getDateFromToday(-1) });
  await logOneToOne(devanagariMember, member, { date: getDateFromToday(-250), mode: 'virtual' });
  return { member };
}
