import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { InvalidFieldsContext } from '@/context/InvalidFieldsContext';
import type { FormSubmit } from '@/hooks/useFormSubmit';

import { Column } from './Layout';

interface FormFieldsProps extends PropsWithChildren, Pick<FormSubmit, 'submitCount'> {
  /** The scroll view whose only content this is. */
  scrollViewRef: RefObject<ScrollView | null>;
}

/** A form's column of fields. After each submit it scrolls to the first one that shows an error. */
export function FormFields({ scrollViewRef, submitCount, children }: FormFieldsProps): ReactNode {
  const columnRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const column = columnRef.current;
    if (!column || invalidFields.size === 0) return;
    Promise.all([...invalidFields].map((field) => measureTop(field, column))).then((tops) =>
      // Not animated, because KeyboardAwareScrollView starts its own scroll from the current offset.
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SPACING.sm), animated: false }),
    );
  }, [submitCount, invalidFields, scrollViewRef]);

  return (
    <InvalidFieldsContext value={invalidFields}>
      <Column ref={columnRef} gap="lg">
        {children}
      </Column>
    </InvalidFieldsContext>
  );
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}
