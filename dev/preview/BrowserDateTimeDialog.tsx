import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import type { DateTimeDialogProps } from '@/types/dependencies';
import { parseTime, toDateString, toTimeString } from '@/utils/dates';

export function BrowserDateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  appearance,
  onConfirm,
  onDismiss,
}: DateTimeDialogProps): ReactNode {
  const [text, setText] = useState(mode === 'date' ? toDateString(value) : toTimeString(value));
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <Column fill align="center" justify="center" style={{ backgroundColor: appearance.backdropColor }}>
        <Card style={{ width: 280 }}>
          <input
            type={mode}
            aria-label={`Choose a ${mode}`}
            value={text}
            min={minimumDate && toDateString(minimumDate)}
            max={maximumDate && toDateString(maximumDate)}
            onChange={(event) => setText(event.target.value)}
            style={{ fontSize: 18, padding: 8, colorScheme: appearance.scheme }}
          />
          <Row>
            <Button label="Cancel" variant="secondary" size="small" fill onPress={onDismiss} />
            <Button
              label="Done"
              size="small"
              fill
              isDisabled={text === ''}
              onPress={() => onConfirm(mode === 'date' ? parseISO(text) : parseTime(text))}
            />
          </Row>
        </Card>
      </Column>
    </Modal>
  );
}
