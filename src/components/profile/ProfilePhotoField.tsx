import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoUploadControls } from '@/components/photos/PhotoUploadControls';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Layout';
import { RADII } from '@/constants/theme';
import type { PhotoUpload } from '@/hooks/usePhotoUpload';

const PHOTO_SIZE = 96;

export function ProfilePhotoField({
  upload,
  fullName,
  error,
}: {
  upload: PhotoUpload;
  fullName: string;
  error?: string;
}): ReactNode {
  return (
    <Column gap="md">
      <Column style={styles.photo}>
        <Avatar member={{ fullName, photoUrl: null }} size={PHOTO_SIZE} />
        {upload.previewUri !== undefined && (
          <Image
            source={upload.previewUri}
            accessible
            accessibilityLabel="Your photo"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Column>
      <PhotoUploadControls upload={upload} error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ photo: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.pill } });
