import { useImperativeHandle, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconDisc } from '@/components/ui/IconDisc';
import { SelectField } from '@/components/ui/SelectField';
import { useMemberPicker } from '@/hooks/usePickers';
import type { MemberSummary } from '@/types/api';
import type { MemberPickerOptions } from '@/types/navigation/core';
import { toMemberSummary } from '@/utils/memberSummary';

const AVATAR_SIZE = 36;

interface MemberFieldProps<Values extends FieldValues, Output> extends Omit<MemberPickerOptions, 'title'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  isLocked?: boolean;
  onSelect?(member: MemberSummary): void;
}

/** A form field whose value is a `MemberSummary`, chosen in the member picker. */
export function MemberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLocked,
  onSelect,
  ...pickerOptions
}: MemberFieldProps<Values, Output>): ReactNode {
  const openMemberPicker = useMemberPicker();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const member: MemberSummary | undefined = value;
  // Without `focus`, an invalid submit would skip this field and open the keyboard on a later one.
  useImperativeHandle(ref, () => ({ focus: () => Keyboard.dismiss() }), []);

  function selectMember(selectedMember: MemberSummary): void {
    const summary = toMemberSummary(selectedMember);
    onChange(summary);
    onSelect?.(summary);
  }

  return (
    <SelectField
      label={label}
      error={fieldState.error?.message}
      title={member?.fullName}
      subtitle={member?.businessName}
      placeholder="Choose a member"
      leading={
        member ? (
          <Avatar member={member} size={AVATAR_SIZE} />
        ) : (
          <IconDisc icon="person" tone="neutral" size={AVATAR_SIZE} />
        )
      }
      isLocked={isLocked}
      onPress={() => openMemberPicker({ title: label, ...pickerOptions }, selectMember)}
    />
  );
}
