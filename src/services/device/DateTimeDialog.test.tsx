import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { installTurboModule } from '../../../test/support/nativeModules';

const keepDialogOpen = () => new Promise(() => undefined);

// From DatePickerModule.java and TimePickerModule.java. The library requires the Material modules without using them.
const nativeDatePicker = installTurboModule('RNCDatePicker', { open: jest.fn(keepDialogOpen) });
const nativeTimePicker = installTurboModule('RNCTimePicker', { open: jest.fn(keepDialogOpen) });
installTurboModule('RNCMaterialDatePicker', {});
installTurboModule('RNCMaterialTimePicker', {});
const { DateTimeDialog } = jest.requireActual('./DateTimeDialog');

const minimumDate = new Date(2027, 0, 5);
const value = new Date(2027, 0, 9);
const chosenDate = new Date(2027, 0, 14, 7, 30);
const maximumDate = new Date(2027, 0, 20);
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function createDialog(overrides = {}) {
  const props = { mode: 'date', value, minimumDate, maximumDate, appearance: {}, onConfirm, onDismiss };
  return <DateTimeDialog {...props} {...overrides} />;
}

if (Platform.OS === 'android') {
  it('opens at the value, with the limits', () => {
    render(createDialog());

    expect(nativeDatePicker.open.mock.lastCall[0]).toMatchObject({
      value: value.getTime(),
      minimumDate: minimumDate.getTime(),
      maximumDate: maximumDate.getTime(),
    });
  });

  it('opens once however often it renders', () => {
    render(createDialog());
    screen.rerender(createDialog());

    expect(nativeDatePicker.open).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['date', nativeDatePicker, 'dateSetAction'],
    ['time', nativeTimePicker, 'timeSetAction'],
  ])('confirms the chosen %s', async (mode, nativePicker, action) => {
    nativePicker.open.mockResolvedValueOnce({ action, timestamp: chosenDate.getTime(), utcOffset: 330 });

    render(createDialog({ mode }));

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(chosenDate));
  });

  it.each([
    ['is cancelled', () => Promise.resolve({ action: 'dismissedAction' })],
    ['fails to open', () => Promise.reject(new Error('Not attached to an Activity'))],
  ])('is dismissed when the native dialog %s', async (_name, openDialog) => {
    nativeDatePicker.open.mockImplementationOnce(openDialog);

    render(createDialog());

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  });
} else {
  // The props and the event are from RNDateTimePickerComponentView.mm.
  const getNativeView = () => screen.UNSAFE_getByType('RNDateTimePicker');
  const chooseDate = () => fireEvent(getNativeView(), 'change', { nativeEvent: { timestamp: chosenDate.getTime() } });

  it('opens at the value, with the limits', () => {
    render(createDialog());

    expect(getNativeView().props).toMatchObject({
      date: value.getTime(),
      minimumDate: minimumDate.getTime(),
      maximumDate: maximumDate.getTime(),
    });
  });

  it.each(['date', 'time'])('confirms the chosen %s on Done', (mode) => {
    render(createDialog({ mode }));

    chooseDate();
    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm).toHaveBeenCalledWith(chosenDate);
  });

  it.each([
    ['before the minimum', new Date(2027, 0, 1), minimumDate],
    ['after the maximum', new Date(2027, 0, 31), maximumDate],
  ])('confirms the limit that is shown for a value %s', (_name, outOfRangeValue, expected) => {
    render(createDialog({ value: outOfRangeValue }));

    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm).toHaveBeenCalledWith(expected);
  });

  it('drops the chosen date on Cancel', () => {
    render(createDialog());

    chooseDate();
    fireEvent.press(screen.getByText('Cancel'));

    expect(onDismiss).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
}
