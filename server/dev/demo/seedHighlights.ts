import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { format, parseISO } from 'date-fns';
import sharp from 'sharp';

import { createHighlight } from '../../src/features/highlights/service.js';
import { uploadImage } from '../../src/features/images/service.js';
import { addToDate } from '../../src/utils/dates.js';
import { getDemoMember, runAsMember, type DemoContext } from './context.js';
import { DEMO_LOGINS } from './logins.js';

interface DemoHighlight {
  title: string;
  /** `{date}` stands for the last day, on which the event takes place. */
  caption: string;
  /** The name of an SVG file in ./artwork. */
  artworkName?: string;
  /** The first and the last day, in days from today. */
  dayOffsets: [number, number];
  active?: boolean;
}

const DEMO_HIGHLIGHTS: DemoHighlight[] = [
  {
    title: 'Visitors’ Day',
    caption:
      '{date} · Bring a guest who runs a business\n\nWe are looking for a dentist, a wedding planner and a customs broker. Doors open at 7 am, and every guest gets breakfast and 30 seconds to introduce their business.',
    artworkName: 'skyline',
    dayOffsets: [-4, 12],
  },
  {
    title: 'Chapter of the quarter',
    caption:
      'We passed the most referrals in the region\n\nThank you to everyone who gave a referral, followed one up or wrote a thank-you. The trophy will be at our next meeting, so come early for the photograph.',
    artworkName: 'trophy',
    dayOffsets: [-2, 20],
  },
  {
    title: 'Perfect your 60-second pitch',
    caption:
      '{date} · A free workshop with 20 seats\n\nWrite it, say it and get feedback in two hours. You will leave with one sentence that tells members exactly whom to refer to you.',
    artworkName: 'microphone',
    dayOffsets: [-6, 7],
  },
  {
    title: 'Box cricket: Pune v Mumbai',
    caption:
      '{date} · Families are welcome\n\nSix overs a side against Mumbai Harbour, from 4 pm at the Baner turf. Tell a chapter leader if you want to play.',
    artworkName: 'cricket',
    dayOffsets: [-1, 22],
  },
  {
    title: 'Annual members’ dinner',
    caption: '{date} · Awards, music and dinner on the lawn\n\nPartners are invited. Please confirm a week ahead.',
    artworkName: 'lanterns',
    dayOffsets: [14, 42],
  },
  {
    title: 'Sunrise trek to Sinhagad',
    caption: '{date} · Meet at the base at 5:30 am\n\nBring water and a torch. Breakfast is at the top.',
    artworkName: 'hills',
    dayOffsets: [-34, -13],
  },
  {
    title: 'Nominations are open',
    caption: 'Stand for next year’s leadership team',
    dayOffsets: [0, 30],
    active: false,
  },
];

function renderArtwork(artworkName: string): Promise<Buffer> {
  const path = fileURLToPath(new URL(`./artwork/${artworkName}.svg`, import.meta.url));
  return sharp(path).jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer();
}

export async function seedHighlights(demo: DemoContext): Promise<void> {
  const president = getDemoMember(demo, DEMO_LOGINS.president);
  await runAsMember(demo, president, demo.today, async (context) => {
    for (const { title, caption, artworkName, dayOffsets, active = true } of DEMO_HIGHLIGHTS) {
      const image = artworkName ? await uploadImage(context, await renderArtwork(artworkName)) : undefined;
      const endsOn = addToDate(demo.today, { days: dayOffsets[1] });
      await createHighlight(context, {
        id: randomUUID(),
        chapterId: president.chapterId,
        title,
        caption: caption.replace('{date}', format(parseISO(endsOn), 'd MMM')),
        imageUrl: image?.imageUrl,
        startsOn: addToDate(demo.today, { days: dayOffsets[0] }),
        endsOn,
        active,
      });
    }
  });
}
