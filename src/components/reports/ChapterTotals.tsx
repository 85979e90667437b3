import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { FigureRow } from '@/components/ui/FigureRow';
import { HeroCard } from '@/components/ui/HeroCard';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ChapterReport } from '@/types/api';
import { formatRupees } from '@/utils/money';
import { formatDateRange, formatPercentage } from '@/utils/reports';
import { formatNumber, joinDetails } from '@/utils/text';

export function ChapterTotals({ report }: { report: ChapterReport }): ReactNode {
  const { totals } = report;
  const wonCounts = `${formatNumber(totals.referralsWonCount)} of ${formatNumber(totals.referralsGivenCount)} given`;
  return (
    <>
      <HeroCard>
        <AppText variant="label" color="onHeroSecondary">
          {formatDateRange(report)}
        </AppText>
        <HeroFigure>{formatRupees(totals.businessGeneratedInr)}</HeroFigure>
        <AppText variant="caption" color="onHeroSecondary">
          business generated
        </AppText>
        <FigureRow
          isOnHero
          figures={[
            { label: totals.referralsGivenCount === 1 ? 'referral' : 'referrals', value: totals.referralsGivenCount },
            { label: totals.oneToOneCount === 1 ? '1-to-1' : '1-to-1s', value: totals.oneToOneCount },
            { label: 'attendance', value: formatPercentage(totals.attendancePercentage) },
          ]}
        />
      </HeroCard>
      <RowGroup>
        <DetailRow
          label="Referrals won"
          value={joinDetails(
            formatPercentage(totals.referralsWonPercentage),
            totals.referralsGivenCount > 0 && wonCounts,
          )}
        />
        <DetailRow label="Referrals received" value={formatNumber(totals.referralsReceivedCount)} />
        <DetailRow label="Business closed" value={formatRupees(totals.businessClosedInr)} />
        <DetailRow label="Inductions" value={formatNumber(totals.inductionCount)} />
        <DetailRow label="Points earned" value={formatNumber(totals.points)} />
      </RowGroup>
    </>
  );
}
