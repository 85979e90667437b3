import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useRosterExport } from '@/hooks/useRoster';

const OPTIONAL_HEADINGS = [
  'Mobile',
  'Company',
  'Profession',
  'Category',
  'City',
  'Website',
  'Join date',
  'Renewal date',
];

/** What a roster file needs. */
export function RosterGuide(): ReactNode {
  const chapter = useAdminChapter();
  const rosterExport = useRosterExport();
  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <AppText variant="label" color="onHeroSecondary">
            {chapter.name}
          </AppText>
          <AppText variant="title" color="onHero">
            Add members from a spreadsheet
          </AppText>
          <AppText color="onHeroSecondary">You see a preview before it’s saved.</AppText>
        </Column>
      </HeroCard>
      <Card>
        <SectionLabel>Columns it needs</SectionLabel>
        <Row wrap>
          <Pill label="Name" tone="primary" icon="checkmark" />
          <Pill label="Email" tone="primary" icon="checkmark" />
        </Row>
        <SectionLabel>Columns it can have</SectionLabel>
        <Row wrap>
          {OPTIONAL_HEADINGS.map((heading) => (
            <Pill key={heading} label={heading} />
          ))}
        </Row>
        <AppText variant="caption" color="textSecondary">
          Use a .csv, .xlsx or .xls file of up to 5 MB and 5,000 rows, with columns in any order. Dates are day first:
          03/04/2027 is 3 April.
        </AppText>
      </Card>
      <Banner
        tone="info"
        icon="shield-checkmark"
        message="Members are matched by email. A blank cell erases nothing, and roles never change."
      />
      <Button
        label="Export the roster as a template"
        icon="download-outline"
        variant="secondary"
        size="small"
        isLoading={rosterExport.isRunning}
        onPress={rosterExport.run}
      />
    </>
  );
}
