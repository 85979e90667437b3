import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';

/** A record's free text. It is blank, and the card is left out, once its author's data has been deleted. */
export function TextCard({ label, text }: { label: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Card>
      <Column gap="sm">
        <SectionLabel>{label}</SectionLabel>
        <AppText selectable>{text}</AppText>
      </Column>
    </Card>
  );
}
