import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { TimeField } from '@/components/ui/DateTimeFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { OptionField } from '@/components/ui/OptionField';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { WEEKDAY_OPTIONS } from '@/constants/meetings';
import { DEFAULT_TIME_ZONE, TIME_ZONE_LABELS } from '@/constants/timeZones';
import { useChooseAdminChapter, useCreateChapter, useUpdateChapter } from '@/hooks/useChapters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useRecordId } from '@/hooks/useRecordId';
import { chapterSchema, MAX_CHAPTER_TEXT_LENGTH, type ChapterValues } from '@/schemas/chapter';
import type { ScreenProps } from '@/types/navigation';
import { toOptions } from '@/utils/options';

const TIME_ZONE_OPTIONS = toOptions(TIME_ZONE_LABELS);
const NEW_CHAPTER = { name: '', city: '', timeZone: DEFAULT_TIME_ZONE, defaultWeekday: '4', defaultTime: '07:30' };

export function ChapterFormScreen({ route }: ScreenProps<'ChapterForm'>): ReactNode {
  const chapter = route.params?.chapter;
  const id = useRecordId(chapter?.id);
  const openTab = useOpenTab();
  const chooseChapter = useChooseAdminChapter();
  const { mutateAsync: createChapter } = useCreateChapter();
  const { mutateAsync: updateChapter } = useUpdateChapter(id);
  const form = useForm<ChapterValues>({
    resolver: yupResolver(chapterSchema),
    defaultValues: chapter ? { ...chapter, defaultWeekday: String(chapter.defaultWeekday) } : NEW_CHAPTER,
  });
  const formSubmit = useFormSubmit(form, {
    save: ({ name, city, timeZone, defaultWeekday, defaultTime }) =>
      chapter
        ? updateChapter({ name, city, timeZone })
        : createChapter({ id, name, city, timeZone, defaultWeekday: Number(defaultWeekday), defaultTime }),
    onSaved: chapter ? undefined : () => openTab({ screen: 'Admin' }),
  });
  const { control, setFocus } = form;
  const formState = useFormState({ control });
  const textProps = { control, autoCapitalize: 'words', characterLimit: MAX_CHAPTER_TEXT_LENGTH } as const;

  return (
    <FormScreen
      {...formSubmit}
      title={chapter ? 'Edit chapter' : 'New chapter'}
      submitLabel={chapter ? 'Save changes' : 'Create chapter'}
    >
      <TextField
        {...textProps}
        name="name"
        label="Chapter name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('city')}
      />
      <TextField {...textProps} name="city" label="City" returnKeyType="done" />
      <OptionField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="It decides the chapter’s dates and meeting times."
        options={TIME_ZONE_OPTIONS}
      />
      {chapter && !formState.isDirty && (
        <RowGroup>
          <ListRow
            title="Manage this chapter"
            subtitle="Members, meetings and reports"
            leading={<IconDisc icon="shield-checkmark" />}
            onPress={() => {
              chooseChapter(chapter);
              openTab({ screen: 'Admin' });
            }}
          />
        </RowGroup>
      )}
      {!chapter && (
        <>
          <OptionField control={control} name="defaultWeekday" label="Meeting day" options={WEEKDAY_OPTIONS} />
          <TimeField control={control} name="defaultTime" label="Meeting time" />
        </>
      )}
    </FormScreen>
  );
}
