import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Button, Modal, Platform, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import type { DateTimeDialogProps } from '@/types/dependencies';

/** Android's picker is an imperative dialog, so this component opens it once and draws nothing. */
function AndroidDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimeDialogProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss,
      // Otherwise the field would stay open, and ignore every later tap.
      onError: onDismiss,
      onValueChange: (_event, date) => onConfirm(date),
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function clampDate(date: Date, minimumDate: Date | undefined, maximumDate: Date | undefined): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

function IosDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  appearance,
  onConfirm,
  onDismiss,
}: DateTimeDialogProps): ReactNode {
  // For a `value` outside the limits, the native picker shows the nearest limit and sends no change event.
  const [selection, setSelection] = useState(() => clampDate(value, minimumDate, maximumDate));
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: appearance.backdropColor }]}>
        <View style={[styles.panel, { backgroundColor: appearance.surfaceColor }]}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selection}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            themeVariant={appearance.scheme}
            accentColor={appearance.accentColor}
            onValueChange={(_event, date) => setSelection(date)}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" color={appearance.accentColor} onPress={onDismiss} />
            <Button title="Done" color={appearance.accentColor} onPress={() => onConfirm(selection)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DateTimeDialog = Platform.OS === 'android' ? AndroidDialog : IosDialog;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { padding: SPACING.md, borderRadius: RADII.sheet },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
