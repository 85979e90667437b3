import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';

import { PhotoUploadControls } from '@/components/photos/PhotoUploadControls';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import type { PhotoUpload } from '@/hooks/usePhotoUpload';
import type { HighlightValues } from '@/schemas/highlight';

import { HighlightSlide } from './HighlightSlide';

interface HighlightPreviewFieldProps {
  control: Control<HighlightValues>;
  upload: PhotoUpload;
}

/** The slide as Home will draw it, above the controls for its photo. */
export function HighlightPreviewField({ control, upload }: HighlightPreviewFieldProps): ReactNode {
  const [title, caption] = useWatch({ control, name: ['title', 'caption'] });
  const { errors } = useFormState({ control, name: 'imageUrl' });
  return (
    <Field label="Preview">
      <Column gap="sm">
        <HighlightSlide title={title.trim() || 'Your title'} caption={caption.trim()} imageUri={upload.previewUri} />
        <PhotoUploadControls upload={upload} error={errors.imageUrl?.message} />
      </Column>
    </Field>
  );
}
