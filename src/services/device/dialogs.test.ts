import { Platform } from 'react-native';

import { installTurboModule } from '../../../test/support/nativeModules';

// From RCTAlertManager.mm and DialogModule.kt.
const ANDROID_CONSTANTS = {
  buttonClicked: 'buttonClicked',
  dismissed: 'dismissed',
  buttonPositive: -1,
  buttonNegative: -2,
  buttonNeutral: -3,
};
const { alertWithArgs } = installTurboModule('AlertManager', { alertWithArgs: jest.fn() });
const { showAlert } = installTurboModule('DialogManagerAndroid', {
  getConstants: () => ANDROID_CONSTANTS,
  showAlert: jest.fn(),
});
const { dialogs } = jest.requireActual('./dialogs');

const confirmDeletion = () =>
  dialogs.confirm({ title: 'Delete?', message: 'For good.', confirmLabel: 'Delete', isDestructive: true });

function pressAlertButton(label) {
  if (Platform.OS === 'ios') {
    const [{ buttons }, onPress] = alertWithArgs.mock.lastCall;
    const [buttonKey] = buttons.flatMap(Object.entries).find(([, text]) => text === label);
    onPress(buttonKey);
  } else {
    const [options, , onAction] = showAlert.mock.lastCall;
    const [buttonName] = Object.entries(options).find(([, text]) => text === label);
    onAction('buttonClicked', ANDROID_CONSTANTS[buttonName]);
  }
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves %s to %s', async (label, expected) => {
  const result = confirmDeletion();

  pressAlertButton(label);

  expect(await result).toBe(expected);
});

if (Platform.OS === 'ios') {
  it('marks the cancel button and the destructive button', () => {
    confirmDeletion();

    expect(alertWithArgs.mock.lastCall[0]).toMatchObject({
      buttons: [{ 0: 'Cancel' }, { 1: 'Delete' }],
      cancelButtonKey: '0',
      destructiveButtonKey: '1',
    });
  });
} else {
  it('lets the back button cancel', async () => {
    const result = confirmDeletion();
    const [{ cancelable }, , onAction] = showAlert.mock.lastCall;

    onAction('dismissed');

    expect(cancelable).toBe(true);
    expect(await result).toBe(false);
  });
}
