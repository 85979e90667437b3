import type { ReactNode } from 'react';

import { AdminExpiryBanner } from '@/components/admin/AdminExpiryBanner';
import { AdminHeader } from '@/components/admin/AdminHeader';
import { HighlightCard } from '@/components/highlights/HighlightCard';
import { useSlideHeight } from '@/components/highlights/HighlightSlide';
import { ChipTabs } from '@/components/ui/Chips';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { HeroSkeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useHighlights } from '@/hooks/useHighlights';
import type { HighlightState } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { toOptions } from '@/utils/options';

const STATE_OPTIONS = toOptions<HighlightState>({ live: 'Live', scheduled: 'Scheduled', ended: 'Ended', off: 'Off' });

const EMPTY_STATES: Record<HighlightState, EmptyStateProps> = {
  live: { icon: 'megaphone', title: 'Nothing is live', message: 'Put an event or an update on every member’s Home.' },
  scheduled: {
    icon: 'calendar',
    title: 'Nothing is scheduled',
    message: 'Give a highlight a later first day, and it goes live by itself.',
  },
  ended: { icon: 'archive', title: 'Nothing has ended', message: 'A highlight moves here after its last day.' },
  off: { icon: 'eye-off', title: 'Nothing is turned off', message: 'Turn a highlight off to keep it as a draft.' },
};

export function HighlightsScreen({ route, navigation }: ScreenProps<'Highlights'>): ReactNode {
  const state = route.params?.state ?? 'live';
  const { id: chapterId } = useAdminChapter();
  const query = useHighlights(chapterId, state);
  const runIfActive = useRunIfActive('admin');
  const openForm = () => runIfActive(() => navigation.navigate('NewHighlight', { chapterId }));

  return (
    <Screen
      header={
        <AdminHeader
          title="Highlights"
          trailing={<IconButton icon="add" variant="filled" label="New highlight" onPress={openForm} />}
        />
      }
      controls={
        <>
          <AdminExpiryBanner />
          <ChipTabs
            options={STATE_OPTIONS}
            value={state}
            onChange={(value) => navigation.setParams({ state: value })}
          />
        </>
      }
    >
      <QueryList
        key={state}
        query={query}
        getKey={({ id }) => id}
        renderItem={(highlight) => <HighlightCard highlight={highlight} />}
        skeleton={<HighlightsSkeleton />}
        empty={{ ...EMPTY_STATES[state], action: { label: 'Add a highlight', onPress: openForm } }}
      />
    </Screen>
  );
}

function HighlightsSkeleton(): ReactNode {
  const slideHeight = useSlideHeight();
  return [0, 1, 2].map((index) => (
    <Column key={index} gap="md">
      <HeroSkeleton height={slideHeight} />
      <SkeletonBlock width="35%" height={16} />
      <SkeletonBlock width="55%" />
    </Column>
  ));
}
