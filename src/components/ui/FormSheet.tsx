import type { PropsWithChildren, ReactNode } from 'react';

import type { FormSubmit } from '@/hooks/useFormSubmit';

import { Button } from './Button';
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
  isDestructive,
  children,
  ...headings
}: FormSheetProps): ReactNode {
  const variant = isDestructive ? 'danger' : 'primary';
  return (
    <Sheet
      {...headings}
      footer={<Button label={submitLabel} variant={variant} isLoading={isSubmitting} onPress={submit} />}
    >
      <OfflineBanner />
      {children}
    </Sheet>
  );
}
