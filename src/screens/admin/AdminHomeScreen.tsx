import type { ReactNode } from 'react';

import { AdminExpiryBanner } from '@/components/admin/AdminExpiryBanner';
import { AdminMenu } from '@/components/admin/AdminMenu';
import { AttentionBanners } from '@/components/admin/AttentionBanners';
import { ChapterTotalsCard } from '@/components/admin/ChapterTotalsCard';
import { SetupBanner } from '@/components/admin/SetupBanner';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectField } from '@/components/ui/SelectField';
import { HeroSkeleton } from '@/components/ui/Skeleton';
import { CHAPTER_ADMIN_AREAS, SUPER_ADMIN_AREAS } from '@/constants/adminAreas';
import { ROLE_LABELS } from '@/constants/members';
import { useAdminOverview } from '@/hooks/useAdmin';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useChapterPicker, useChooseAdminChapter } from '@/hooks/useChapters';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import { describeAdminAreas } from '@/utils/adminOverview';

export function AdminHomeScreen(): ReactNode {
  const { role } = useCurrentMember();
  const today = useToday();
  const chapter = useAdminChapter();
  const openChapterPicker = useChapterPicker();
  const chooseChapter = useChooseAdminChapter();
  const query = useAdminOverview();
  const overview = query.data;
  const isSuperAdmin = role === 'superAdmin';
  const rolePill = <Pill label={ROLE_LABELS[role]} icon="shield-checkmark" tone="primary" />;

  return (
    <Screen header={<TabHeader title="Admin" trailing={rolePill} />}>
      {/* The key returns to the top, where the chapter is named, when the chapter changes. */}
      <ScrollContent key={chapter.id} refetch={query.refetch}>
        {isSuperAdmin && (
          <SelectField
            label="Chapter"
            title={chapter.name}
            onPress={() => openChapterPicker('Choose a chapter', chapter.id, chooseChapter)}
          />
        )}
        <AdminExpiryBanner />
        {overview ? (
          <>
            <ChapterTotalsCard chapterName={chapter.name} totals={overview.totals} />
            {isSuperAdmin && <SetupBanner overview={overview} />}
            <AttentionBanners overview={overview} />
          </>
        ) : (
          <SectionFallback query={query} skeleton={<HeroSkeleton height={166} />} subject="The chapter’s figures" />
        )}
        <AdminMenu areas={CHAPTER_ADMIN_AREAS} subtitles={overview && describeAdminAreas(overview, today)} />
        {isSuperAdmin && (
          <>
            <SectionHeading>All chapters</SectionHeading>
            <AdminMenu areas={SUPER_ADMIN_AREAS} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
