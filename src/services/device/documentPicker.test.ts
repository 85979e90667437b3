import { installExpoModule } from '../../../test/support/nativeModules';

// From DocumentPickerModule.swift and DocumentDetailsReader.kt.
const { getDocumentAsync } = installExpoModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
});
const { documentPicker } = jest.requireActual('./documentPicker');

const file = { uri: 'file:///cache/DocumentPicker/a1b2.csv', name: 'Roster.csv' };

function pickDocument(overrides = {}) {
  const asset = { ...file, mimeType: 'text/csv', size: 2048, lastModified: 0, ...overrides };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  return documentPicker.pickDocument();
}

it('asks for a local copy of one file of any type', async () => {
  await pickDocument();

  expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({
    type: ['*/*'],
    multiple: false,
    copyToCacheDirectory: true,
  });
});

it('returns the chosen file', async () => {
  expect(await pickDocument()).toEqual({ ...file, formPart: { ...file, type: 'text/csv' } });
});

it('gives a file of unknown type the MIME type that an Android upload requires', async () => {
  expect((await pickDocument({ mimeType: null })).formPart.type).toBe('application/octet-stream');
});

it('returns nothing when cancelled', async () => {
  expect(await documentPicker.pickDocument()).toBeUndefined();
});
