import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextButton } from '@/components/ui/TextButton';
import type { Action } from '@/types/ui';

/** A labelled card of rows. Without rows it draws nothing. */
export function HomeSection({
  label,
  action,
  children,
}: PropsWithChildren<{ label: string; action?: Action }>): ReactNode {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionHeading trailing={action && <TextButton {...action} isInline />}>{label}</SectionHeading>
      <RowGroup>{children}</RowGroup>
    </>
  );
}
