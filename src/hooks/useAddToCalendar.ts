import { useState } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import type { ChapterMeeting } from '@/types/api';

import { useAsyncAction } from './useAsyncAction';
import { useCurrentMember } from './useCurrentMember';

/** A meeting has no end time. The member can change this in the phone's event editor. */
const MEETING_DURATION_MS = 90 * 60_000;

export function useAddToCalendar(): { addToCalendar(meeting: ChapterMeeting): void; isDenied: boolean } {
  const { calendar } = useDependencies();
  const { chapterName } = useCurrentMember();
  const [isDenied, setIsDenied] = useState(false);
  const { run } = useAsyncAction(async ({ scheduledFor, venue }: ChapterMeeting) => {
    const startDate = new Date(scheduledFor);
    const endDate = new Date(startDate.getTime() + MEETING_DURATION_MS);
    const result = await calendar.presentEvent({
      title: `${chapterName} meeting`,
      location: venue,
      startDate,
      endDate,
    });
    setIsDenied(result === 'denied');
  });
  return { addToCalendar: run, isDenied };
}
