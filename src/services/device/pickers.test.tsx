import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import { contactPicker } from './contactPicker';
import { DateTimeDialog } from './DateTimeDialog';
import { documentPicker } from './documentPicker';
import { photoPicker } from './photoPicker';

const mockResize = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///cache/converted.${format}` }) };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ resize: mockResize, renderAsync: async () => image }) },
  };
});

beforeEach(() => jest.clearAllMocks());

describe('photoPicker', () => {
  const takePhoto = () => photoPicker.pickPhoto({ source: 'camera', maxSize: 800 });

  function pickFromGallery(width, height) {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/photo.heic', width, height }] });
    return photoPicker.pickPhoto({ source: 'gallery', maxSize: 800 });
  }

  it('converts a photo to a JPEG form part', async () => {
    const { value } = await pickFromGallery(640, 480);

    expect(value.formPart).toEqual({ uri: 'file:///cache/converted.jpeg', name: 'photo.jpg', type: 'image/jpeg' });
  });

  it.each([
    [4000, 3000, [{ width: 800 }]],
    [3000, 4000, [{ height: 800 }]],
    [640, 480, []],
  ])('limits the longer side of a %d × %d photo', async (width, height, expectedResizes) => {
    await pickFromGallery(width, height);

    expect(mockResize.mock.calls.flat()).toEqual(expectedResizes);
  });

  it('asks for no permission to open the gallery', async () => {
    await pickFromGallery(640, 480);

    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a cancelled camera', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);

    expect(await takePhoto()).toEqual({ status: 'cancelled' });
  });

  it('keeps the camera closed when access is refused', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await takePhoto()).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    it('reports refused storage access on Android 9 as denied', async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
      jest.spyOn(PermissionsAndroid, 'request').mockResolvedValueOnce('never_ask_again');

      expect(await takePhoto()).toEqual({ status: 'denied' });
    });
  }
});

describe('contactPicker', () => {
  const contact = {
    getFullName: async () => 'Sanjay Bhosale',
    getPhones: async () => [{ number: '90000 00201' }, { number: null }],
    getEmails: async () => [{ address: 'sanjay@example.com' }],
  };

  function pickContact(result, permission = {}) {
    requestPermissionsAsync.mockResolvedValue({ granted: true, ...permission });
    Contact.presentPicker.mockResolvedValue(result);
    return contactPicker.pickContact();
  }

  it('returns the name, then the phones and emails that have a value', async () => {
    expect((await pickContact(contact)).value).toEqual({
      name: 'Sanjay Bhosale',
      phonesAndEmails: ['90000 00201', 'sanjay@example.com'],
    });
  });

  it('gives a contact without a name an empty one', async () => {
    expect((await pickContact({ ...contact, getFullName: async () => null })).value.name).toBe('');
  });

  it('reports a cancelled picker', async () => {
    expect(await pickContact(null)).toEqual({ status: 'cancelled' });
  });

  it('reports refused access', async () => {
    expect(await pickContact(contact, { granted: false })).toEqual({ status: 'denied' });
  });

  it('reports a contact outside limited access as denied', async () => {
    const hiddenContact = { ...contact, getFullName: () => Promise.reject(new Error('Contact not found')) };

    expect(await pickContact(hiddenContact, { accessPrivileges: 'limited' })).toEqual({ status: 'denied' });
  });
});

describe('documentPicker', () => {
  it('gives a file of unknown type the MIME type that an Android upload requires', async () => {
    const asset = { uri: 'file:///cache/roster.xls', name: 'Roster.xls' };
    getDocumentAsync.mockResolvedValueOnce({ assets: [asset] });

    expect((await documentPicker.pickDocument()).formPart).toEqual({ ...asset, type: 'application/octet-stream' });
  });

  it('returns nothing when cancelled', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await documentPicker.pickDocument()).toBeUndefined();
  });
});

describe('DateTimeDialog', () => {
  const chosenDate = new Date(2027, 0, 14);
  const onConfirm = jest.fn();
  const onDismiss = jest.fn();
  const createDialog = () => (
    <DateTimeDialog mode="date" value={new Date()} appearance={{}} onConfirm={onConfirm} onDismiss={onDismiss} />
  );

  beforeEach(() => render(createDialog()));

  if (Platform.OS === 'android') {
    const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

    it('opens once however often it renders', () => {
      screen.rerender(createDialog());

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it('confirms the chosen date', () => {
      getDialogOptions().onValueChange({}, chosenDate);

      expect(onConfirm).toHaveBeenCalledWith(chosenDate);
    });

    it('is dismissed when the native dialog fails to open', () => {
      getDialogOptions().onError(new Error('Not attached to an Activity'));

      expect(onDismiss).toHaveBeenCalled();
    });
  } else {
    function chooseDateAndPress(buttonTitle) {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, chosenDate);
      fireEvent.press(screen.getByText(buttonTitle));
    }

    it('confirms the chosen date on Done', () => {
      chooseDateAndPress('Done');

      expect(onConfirm).toHaveBeenCalledWith(chosenDate);
    });

    it('drops the chosen date on Cancel', () => {
      chooseDateAndPress('Cancel');

      expect(onDismiss).toHaveBeenCalled();
      expect(onConfirm).not.toHaveBeenCalled();
    });
  }
});
