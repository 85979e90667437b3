// The President's activity is scripted, so that her lists show every status and she stays just short of Silver.
import type { OneToOneMode, ReferralHeat, ReferralStatus } from '../../../src/database/schema.generated.js';
import { addToDate } from '../../../src/utils/dates.js';
import { getDemoMember, type DemoContext } from '../context.js';
import { logOneToOne, logReferral, logStatus, logThankYouNote, type DemoEvent } from './records.js';

/** Members are named by the local part of their email address. */
type ScriptedEvent = [author: string, counterpart: string, daysAgo: number];

interface ScriptedReferral {
  event: ScriptedEvent;
  contactName: string;
  need: string;
  heat: ReferralHeat;
  statuses?: [status: ReferralStatus, daysAgo: number][];
  thankYou?: { daysAgo: number; amountInr: string; note: string };
}

// prettier-ignore
const REFERRALS: ScriptedReferral[] = [
  { event: ['farhan', 'meera', 1], contactName: 'Kavita Joshi', heat: 'hot', need: 'Interiors for a 12-chair dental clinic in Baner' },
  { event: ['zoya', 'meera', 5], contactName: 'Nilofer Contractor', heat: 'warm', need: 'A weekend home in Lonavala, furniture included' },
  {
    event: ['arjun', 'meera', 16], contactName: 'Rohit Deshmukh', heat: 'warm', need: 'Office fit-out, 4,000 sq ft, in Hinjewadi',
    statuses: [['contacted', 15], ['inProgress', 5]],
  },
  {
    event: ['sameer', 'meera', 33], contactName: 'Aniket Sabnis', heat: 'hot', need: 'Sample flat for a housing project in Wakad',
    statuses: [['contacted', 32], ['inProgress', 24], ['closedWon', 2]],
  },
  {
    event: ['priya', 'meera', 58], contactName: 'Leela Menon', heat: 'hot', need: 'Showroom redesign on FC Road',
    statuses: [['contacted', 57], ['inProgress', 44]],
    thankYou: { daysAgo: 3, amountInr: '250000', note: 'Signed the showroom today. Thank you for the introduction!' },
  },
  {
    event: ['dev', 'meera', 84], contactName: 'Imran Qureshi', heat: 'cold', need: 'Modular kitchen for a café',
    statuses: [['contacted', 82], ['closedLost', 66]],
  },
  {
    event: ['aditi', 'meera', 250], contactName: 'Vasant Kelkar', heat: 'warm', need: 'Interiors for a four-bedroom bungalow',
    statuses: [['inProgress', 241]],
    thankYou: { daysAgo: 222, amountInr: '1180000', note: 'Our largest home this year. A joy to work on your plans.' },
  },
  {
    event: ['meera', 'priya', 4], contactName: 'Sanjay Bhosale', heat: 'hot', need: '20,000 printed cartons a month for a new snack brand',
    statuses: [['contacted', 3]],
  },
  {
    event: ['meera', 'arjun', 48], contactName: 'Hemant Parekh', heat: 'warm', need: 'Network and Wi-Fi for the office that I am fitting out',
    statuses: [['contacted', 47], ['inProgress', 36]],
    thankYou: { daysAgo: 2, amountInr: '125000', note: 'The purchase order came in today. Thank you, Meera!' },
  },
  {
    event: ['meera', 'shreya', 139], contactName: 'Radhika Oak', heat: 'warm', need: 'Photographs of a boutique hotel for its website',
    statuses: [['contacted', 138]],
    thankYou: { daysAgo: 118, amountInr: '48500', note: 'Two days of shooting in a beautiful place. Thank you!' },
  },
];

// prettier-ignore
const ONE_TO_ONES: [event: ScriptedEvent, mode: OneToOneMode, topics: string][] = [
  [['meera', 'arjun', 1], 'inPerson', 'Offices that are moving this year: he hears of them first, and they all need interiors.'],
  [['aditi', 'meera', 27], 'inPerson', 'Pitching together for bungalows, and how to split the design fee.'],
  [['meera', 'payal', 55], 'virtual', 'Her new range of lights, and trade prices for my Pune projects.'],
  [['venkat', 'meera', 83], 'inPerson', 'Toured the machine shop. He can make the brass fittings that I import.'],
  [['meera', 'sunita', 111], 'inPerson', 'Plans for her first shop, and hotel kitchens that I can introduce.'],
  [['meera', 'sameer', 167], 'virtual', 'Sample flats and sales offices for the builders on his list.'],
  [['priya', 'meera', 245], 'inPerson', 'Retail clients that we share, and what a good referral looks like for each of us.'],
];

export async function seedPresidentActivity(demo: DemoContext): Promise<void> {
  for (const [index, { event, statuses = [], thankYou, ...fields }] of REFERRALS.entries()) {
    const [giver, receiver] = event;
    const contactInfo = `+91900000${2001 + index}`;
    const referralId = await logReferral(demo, resolveEvent(demo, event), { ...fields, type: 'outside', contactInfo });
    for (const [status, daysAgo] of statuses) {
      await logStatus(demo, resolveEvent(demo, [receiver, giver, daysAgo]), referralId, status);
    }
    if (thankYou) {
      const { daysAgo, ...note } = thankYou;
      await logThankYouNote(demo, resolveEvent(demo, [receiver, giver, daysAgo]), { ...note, referralId });
    }
  }
  for (const [event, mode, topics] of ONE_TO_ONES) await logOneToOne(demo, resolveEvent(demo, event), { mode, topics });
}

function resolveEvent(demo: DemoContext, [author, counterpart, daysAgo]: ScriptedEvent): DemoEvent {
  return {
    author: getDemoMember(demo, `${author}@example.com`),
    counterpart: getDemoMember(demo, `${counterpart}@example.com`),
    date: addToDate(demo.today, { days: -daysAgo }),
  };
}
