import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';

const BULLET = '• ';

/** Gives each line of `text` its own paragraph, and a bulleted one a hanging indent. */
export function ReplyText({ text }: { text: string }): ReactNode {
  return (
    <Column accessible gap="xs">
      {text.split('\n').map((line, index) =>
        line.startsWith(BULLET) ? (
          <Row key={index} align="flex-start">
            <AppText variant="bodyStrong" color="primary" aria-hidden>
              •
            </AppText>
            <Column fill>
              <AppText selectable>{line.slice(BULLET.length)}</AppText>
            </Column>
          </Row>
        ) : (
          <AppText key={index} selectable>
            {line}
          </AppText>
        ),
      )}
    </Column>
  );
}
