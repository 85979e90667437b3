import type { ReactNode } from 'react';

import { AdminExpiryBanner } from '@/components/admin/AdminExpiryBanner';
import { AdminMenu } from '@/components/admin/AdminMenu';
import { AttentionBanners } from '@/components/admin/AttentionBanners';
import { ChapterTotalsCard } from '@/components/admin/ChapterTotalsCard';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { SectionLabel } from '@/components/ui/SectionLabel';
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
      <ScrollContent refetch={query.refetch}>
        {isSuperAdmin && (
          <SelectField
            label="Chapter"
            title={chapter.name}
            onPress={() => openChapterPicker('Choose a chapter', chooseChapter)}
          />
        )}
        <AdminExpiryBanner />
        {overview ? (
          <>
            <ChapterTotalsCard chapterName={chapter.name} totals={overview.totals} />
            <AttentionBanners overview={overview} />
          </>
        ) : (
          <SectionFallback query={query} skeleton={<HeroSkeleton height={166} />} subject="The chapter’s figures" />
        )}
        <AdminMenu areas={CHAPTER_ADMIN_AREAS} subtitles={overview && describeAdminAreas(overview, today)} />
        {isSuperAdmin && (
          <>
            <SectionLabel>All chapters</SectionLabel>
            <AdminMenu areas={SUPER_ADMIN_AREAS} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
