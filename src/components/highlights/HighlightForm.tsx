import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { highlightSchema, MAX_CAPTION_LENGTH, MAX_TITLE_LENGTH, type HighlightValues } from '@/schemas/highlight';
import { getHighlightState } from '@/utils/highlights';

import { HighlightPreviewField } from './HighlightPreviewField';
import { HighlightScheduleFields } from './HighlightScheduleFields';

interface HighlightFormProps {
  title: string;
  submitLabel: string;
  defaultValues: HighlightValues;
  save(values: HighlightValues): Promise<unknown>;
}

export function HighlightForm({ defaultValues, save, ...screenProps }: HighlightFormProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const form = useForm<HighlightValues>({ resolver: yupResolver(highlightSchema), defaultValues });
  const { control } = form;
  const upload = usePhotoUpload({
    size: 'slide',
    imageUrl: useWatch({ control, name: 'imageUrl' }),
    onChange: (imageUrl) => form.setValue('imageUrl', imageUrl, { shouldDirty: true, shouldValidate: true }),
  });

  /** A form opened from the lists returns to the one that now holds the highlight. */
  function closeForm(): void {
    if (navigation.getState()?.routes.some(({ name }) => name === 'Highlights')) {
      navigation.navigate('Highlights', { state: getHighlightState(form.getValues(), today) }, { pop: true });
    } else {
      navigation.goBack();
    }
  }
  const formSubmit = useFormSubmit(form, {
    save: async (values) => save({ ...values, imageUrl: await upload.waitForImageUrl() }),
    hasPendingInput: upload.isPending,
    onSaved: closeForm,
  });

  return (
    <FormScreen {...formSubmit} {...screenProps}>
      <HighlightPreviewField control={control} upload={upload} />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Visitors’ Day"
        characterLimit={MAX_TITLE_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('caption')}
      />
      <TextField
        control={control}
        name="caption"
        label="Caption (optional)"
        placeholder="When, where and what to bring"
        hint="The slide shows the first line. A tap shows it all."
        characterLimit={MAX_CAPTION_LENGTH}
        multiline
      />
      <HighlightScheduleFields form={form} />
    </FormScreen>
  );
}
