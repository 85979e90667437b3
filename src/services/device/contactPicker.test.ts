import { Platform } from 'react-native';

import { buildPermission, installExpoModule } from '../../../test/support/nativeModules';

// From the Swift and Kotlin definitions of ExpoContactsNext, which name the class differently.
class NativeContact {
  static presentPicker = jest.fn(async () => new NativeContact());
  async getFullName() {
    return 'Sanjay Bhosale';
  }
  async getPhones() {
    return [
      { id: '1', label: 'mobile', number: '90000 00201' },
      { id: '2', label: 'work', number: null },
    ];
  }
  async getEmails() {
    return [{ id: '3', label: 'work', address: 'sanjay@example.com' }];
  }
}
const { requestPermissionsAsync } = installExpoModule('ExpoContactsNext', {
  [Platform.select({ ios: 'ContactNext', android: 'Contact' })]: NativeContact,
  requestPermissionsAsync: jest.fn(async () => buildPermission('granted')),
});
const { contactPicker } = jest.requireActual('./contactPicker');

const getFullName = jest.spyOn(NativeContact.prototype, 'getFullName');
const notFoundError = new Error('Failed to find a contact with id: 7');

it('returns the name, then the phones and emails that have a value', async () => {
  expect(await contactPicker.pickContact()).toEqual({
    status: 'picked',
    value: { name: 'Sanjay Bhosale', phonesAndEmails: ['90000 00201', 'sanjay@example.com'] },
  });
});

it('gives a contact without a name an empty one', async () => {
  getFullName.mockResolvedValueOnce(null);

  expect((await contactPicker.pickContact()).value.name).toBe('');
});

it('reports a cancelled picker', async () => {
  NativeContact.presentPicker.mockResolvedValueOnce(null);

  expect(await contactPicker.pickContact()).toEqual({ status: 'cancelled' });
});

it('keeps the picker closed when access is refused', async () => {
  requestPermissionsAsync.mockResolvedValueOnce(buildPermission('denied'));

  expect(await contactPicker.pickContact()).toEqual({ status: 'denied' });
  expect(NativeContact.presentPicker).not.toHaveBeenCalled();
});

it('rejects when a contact cannot be read with full access', async () => {
  getFullName.mockRejectedValueOnce(notFoundError);

  await expect(contactPicker.pickContact()).rejects.toBe(notFoundError);
});

if (Platform.OS === 'ios') {
  it('reports a contact outside limited access as denied', async () => {
    requestPermissionsAsync.mockResolvedValueOnce(buildPermission('granted', { accessPrivileges: 'limited' }));
    getFullName.mockRejectedValueOnce(notFoundError);

    expect(await contactPicker.pickContact()).toEqual({ status: 'denied' });
  });
}
