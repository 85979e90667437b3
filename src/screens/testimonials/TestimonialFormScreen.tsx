import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { MemberField } from '@/components/members/MemberField';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useCloseRecordForm } from '@/hooks/useCloseRecordForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRecordId } from '@/hooks/useRecordId';
import { useScoringRule } from '@/hooks/useScoring';
import { useTestimonials, useWriteTestimonial } from '@/hooks/useTestimonials';
import {
  MAX_TESTIMONIAL_LENGTH,
  MIN_TESTIMONIAL_LENGTH,
  testimonialSchema,
  type TestimonialValues,
} from '@/schemas/testimonial';
import type { MemberSummary } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { formatPointsGain, getFirstName, joinDetails } from '@/utils/text';

export function TestimonialFormScreen({ route }: ScreenProps<'TestimonialForm'>): ReactNode {
  const { aboutMember, draft } = route.params ?? {};
  const isEdit = draft?.isEdit ?? false;
  const id = useRecordId(draft?.id);
  const points = useScoringRule('testimonialWritten')?.points;
  const writtenTestimonials = useTestimonials('written').data ?? [];
  const writeTestimonial = useWriteTestimonial();
  const closeForm = useCloseRecordForm(route.params);

  const form = useForm<TestimonialValues>({
    resolver: yupResolver(testimonialSchema),
    defaultValues: { aboutMember, text: draft?.text ?? '' },
  });
  const formSubmit = useFormSubmit(form, {
    fieldNames: { aboutMemberId: 'aboutMember' },
    save: (values) => writeTestimonial(values.aboutMember, { id, text: values.text, isEdit }),
    onSaved: closeForm,
  });

  const subject: MemberSummary | undefined = useWatch({ control: form.control, name: 'aboutMember' });
  const subjectName = subject ? getFirstName(subject.fullName) : 'the member';
  const hasScored = writtenTestimonials.some((other) => other.id !== id && other.aboutMemberId === subject?.id);
  const approvalMessage = isEdit
    ? `An edited testimonial leaves the profile until ${subjectName} approves it again.`
    : `It shows on their profile, with your name, once ${subjectName} approves it.`;

  return (
    <FormScreen
      {...formSubmit}
      title={isEdit ? 'Edit testimonial' : 'New testimonial'}
      submitLabel={joinDetails('Send for approval', !isEdit && !hasScored && formatPointsGain(points))}
      worksOffline
    >
      <MemberField control={form.control} name="aboutMember" label="About" isLocked={isEdit} />
      <TextField
        control={form.control}
        name="text"
        label="Your testimonial"
        placeholder="What did they do for you, and what was the result?"
        hint={`${MIN_TESTIMONIAL_LENGTH} to ${MAX_TESTIMONIAL_LENGTH} characters. Name one specific result.`}
        multiline
        isTall
        characterLimit={MAX_TESTIMONIAL_LENGTH}
      />
      <Banner icon="shield-checkmark-outline" message={approvalMessage} />
    </FormScreen>
  );
}
