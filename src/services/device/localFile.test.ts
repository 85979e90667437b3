// The global FormData is Node's under Jest, and this one on a phone.
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';

import { createLocalFile } from './localFile';

it('becomes the file part that the native networking module uploads', () => {
  const formData = new ReactNativeFormData();

  formData.append('file', createLocalFile('file:///cache/a1b2.csv', 'Roster.csv', 'text/csv').formPart);

  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///cache/a1b2.csv',
      headers: { 'content-disposition': 'form-data; name="file"; filename="Roster.csv"', 'content-type': 'text/csv' },
    },
  ]);
});
