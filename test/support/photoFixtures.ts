import { readFileSync } from 'node:fs';

/** What `photoPicker.pickPhoto` resolves to when the member chooses a photo. */
export const PICKED_PHOTO = {
  status: 'picked',
  value: { uri: 'file:///photo.png', name: 'photo.png', formPart: new Blob([readFileSync('assets/icon.png')]) },
};
