import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { FormSubmit } from '@/hooks/useFormSubmit';

import { Button } from './Button';
import { FormFields } from './FormFields';
import { Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Screen, ScreenFooter } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** The space below the caret, which fits the rest of the input's box and two lines of its error. */
const CARET_CLEARANCE = 72;

interface FormScreenProps extends PropsWithChildren, FormSubmit {
  title: string;
  submitLabel: string;
  /** True for a form that saves through the outbox. */
  worksOffline?: boolean;
  headerTrailing?: ReactNode;
}

/** The frame of every form. It keeps the focused field and the main button above the keyboard. */
export function FormScreen({
  title,
  submitLabel,
  submit,
  isSubmitting,
  submitCount,
  worksOffline,
  headerTrailing,
  children,
}: FormScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [stickyViewHeight, setStickyViewHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={headerTrailing} isForm />}
      hasConnectionBanner={false}
      controls={<OfflineBanner consequence={worksOffline ? 'This will send when you’re back.' : undefined} />}
    >
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={stickyViewHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <FormFields scrollViewRef={scrollViewRef} submitCount={submitCount}>
          {children}
        </FormFields>
      </KeyboardAwareScrollView>
      {/* The open keyboard covers the home indicator, so the footer's inset moves behind it. */}
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setStickyViewHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          {/* A button that fills a row has less padding, which keeps a long label on one line. */}
          <Row>
            <Button label={submitLabel} fill onPress={submit} isLoading={isSubmitting} />
          </Row>
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
