import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** The views of the fields that show an error in the enclosing form. */
export const InvalidFieldsContext = createContext<Set<View> | undefined>(undefined);

/** Returns the ref for a field's view, which the form can scroll to while `hasError`. */
export function useFieldViewRef(hasError: boolean): RefObject<View | null> {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!hasError || !view || !invalidFields) return;
    invalidFields.add(view);
    return () => void invalidFields.delete(view);
  }, [hasError, invalidFields]);

  return viewRef;
}
