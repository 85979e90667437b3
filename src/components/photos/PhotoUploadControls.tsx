import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { PermissionDeniedBanner } from '@/components/ui/PermissionDeniedBanner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFieldViewRef } from '@/context/InvalidFieldsContext';
import type { PhotoUpload } from '@/hooks/usePhotoUpload';

interface PhotoUploadControlsProps {
  upload: PhotoUpload;
  /** The form field's error. */
  error?: string;
}

/** The buttons, progress and errors of a `usePhotoUpload`. The form draws `upload.previewUri` above them. */
export function PhotoUploadControls({ upload, error }: PhotoUploadControlsProps): ReactNode {
  const { state, deniedSource } = upload;
  const errorMessage = state.status === 'failed' ? `The photo didn’t upload. ${state.message}` : error;
  const viewRef = useFieldViewRef(Boolean(errorMessage));
  return (
    <Column ref={viewRef} gap="sm">
      <UploadActions upload={upload} />
      <FieldError message={errorMessage} />
      {deniedSource && <PermissionDeniedBanner resourceName={deniedSource === 'camera' ? 'camera' : 'photos'} />}
    </Column>
  );
}

function UploadActions({ upload }: { upload: PhotoUpload }): ReactNode {
  const { state, previewUri, choose, retry, cancel, remove } = upload;
  const buttonProps = { variant: 'secondary', size: 'small', fill: true } as const;
  const cancelButton = <IconButton icon="close" label="Cancel upload" onPress={cancel} />;

  if (state.status === 'uploading') {
    return (
      <Row gap="md">
        <Column fill gap="xs">
          <AppText variant="captionStrong" color="textSecondary" isTabular>
            {`Uploading photo · ${Math.round(state.fraction * 100)}%`}
          </AppText>
          <ProgressBar fraction={state.fraction} label="Photo upload" trackColor="border" />
        </Column>
        {cancelButton}
      </Row>
    );
  }
  if (state.status === 'failed' && state.file) {
    return (
      <Row>
        <Button {...buttonProps} label="Retry upload" icon="refresh" onPress={retry} />
        {cancelButton}
      </Row>
    );
  }
  return (
    <Row>
      <Button {...buttonProps} label="Camera" icon="camera-outline" onPress={() => choose('camera')} />
      <Button {...buttonProps} label="Gallery" icon="images-outline" onPress={() => choose('gallery')} />
      {previewUri && <IconButton icon="trash-outline" label="Remove photo" onPress={remove} />}
    </Row>
  );
}
