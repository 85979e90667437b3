import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { FigureRow } from '@/components/ui/FigureRow';
import { HeroCard } from '@/components/ui/HeroCard';
import { HeroFigure } from '@/components/ui/HeroFigure';
import type { AdminOverview } from '@/types/api';
import { formatRupees } from '@/utils/money';
import { formatPercentage } from '@/utils/reports';
import { formatNumber } from '@/utils/text';

export function ChapterTotalsCard({
  chapterName,
  totals,
}: {
  chapterName: string;
  totals: AdminOverview['totals'];
}): ReactNode {
  const { businessClosedInr, referralsGivenCount, oneToOneCount, attendancePercentage } = totals;
  const figures = [
    { value: formatNumber(referralsGivenCount), label: referralsGivenCount === 1 ? 'referral' : 'referrals' },
    { value: formatNumber(oneToOneCount), label: oneToOneCount === 1 ? '1-to-1' : '1-to-1s' },
    { value: formatPercentage(attendancePercentage), label: 'attendance' },
  ];
  return (
    <HeroCard>
      <AppText variant="label" color="onHeroSecondary">
        {chapterName} · Last 30 days
      </AppText>
      <HeroFigure>{formatRupees(businessClosedInr)}</HeroFigure>
      <AppText variant="caption" color="onHeroSecondary">
        closed business
      </AppText>
      <FigureRow figures={figures} isOnHero />
    </HeroCard>
  );
}
