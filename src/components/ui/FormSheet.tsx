import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import type { FormSubmit } from '@/hooks/useFormSubmit';

import { Button } from './Button';
import { FormFields } from './FormFields';
import { OfflineBanner } from './OfflineBanner';
import { Sheet } from './Sheet';

interface FormSheetProps extends PropsWithChildren, FormSubmit {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isDestructive?: boolean;
}

/** The frame of a short form that needs a connection. */
export function FormSheet({
  submitLabel,
  submit,
  isSubmitting,
  submitCount,
  isDestructive,
  children,
  ...headings
}: FormSheetProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const variant = isDestructive ? 'danger' : 'primary';
  return (
    <Sheet
      {...headings}
      scrollViewRef={scrollViewRef}
      footer={<Button label={submitLabel} variant={variant} isLoading={isSubmitting} onPress={submit} />}
    >
      <FormFields scrollViewRef={scrollViewRef} submitCount={submitCount}>
        <OfflineBanner />
        {children}
      </FormFields>
    </Sheet>
  );
}
