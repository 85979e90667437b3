import type { PropsWithChildren, ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useConnection';
import type { FormSubmit } from '@/hooks/useFormSubmit';

import { Banner } from './Banner';
import { Button } from './Button';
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
  const isOnline = useIsOnline();
  const variant = isDestructive ? 'danger' : 'primary';
  return (
    <Sheet
      {...headings}
      footer={<Button label={submitLabel} variant={variant} isLoading={isSubmitting} onPress={submit} />}
    >
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message="You’re offline. Saving this needs a connection." />
      )}
      {children}
    </Sheet>
  );
}
