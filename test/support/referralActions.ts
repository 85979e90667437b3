import { fillField, pressButton, pressTab } from './actions';

/** Starts from Home. It is the shortest write, because it needs no second member. */
export async function saveSelfReferral() {
  await pressButton('Referral');
  await pressTab('Self');
  await fillField('Contact name', 'Sanjay');
  await fillField('Phone or email', '90000 00501');
  await fillField('What they need', 'Cartons');
  await pressButton(/^Give referral/);
}
