import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Layout';
import type { IconName, Tone } from '@/types/ui';

export interface Notice {
  title: string;
  icon: IconName;
  tone: Tone;
  items: string[];
}

/** A titled list of short statements. */
export function NoticeCard({ title, icon, tone, items }: Notice): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={icon} tone={tone} size={36} />
        <Column fill>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </Column>
      </Row>
      <Column gap="sm">
        {items.map((item) => (
          <Row key={item} align="flex-start">
            <AppText color="textTertiary" aria-hidden>
              •
            </AppText>
            <Column fill>
              <AppText color="textSecondary">{item}</AppText>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
