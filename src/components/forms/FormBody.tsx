import { useMemo, useRef, type ElementType, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import NoticeBanner from '../feedback/NoticeBanner';
import { FormBodyContext, type FormBodyApi } from './FormBodyContext';
import type { FormStatus } from './formTypes';

/** Scrolling to a field above this offset keeps the form draft notice in view. */
const FIRST_FIELD_MAX_TOP = 100;
/** Scroll range below the last field: iOS does not scroll while a multiline input grows. */
const CONTENT_INSET = { bottom: 160 };

interface Props {
  form: FormStatus;
  children: ReactNode;
  /** A bottom sheet passes its own scroll view and input, which track its gestures and keyboard. */
  ScrollComponent?: ElementType;
  renderInput?: FormBodyApi['renderInput'];
}

/** The scrolling fields of a form, below a notice when a form draft was restored. */
export default function FormBody({
  form,
  children,
  ScrollComponent = ScrollView,
  renderInput,
}: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  // Keeps the label above a focused input in view.
  const scrollMargin = spacing.xl * useWindowDimensions().fontScale;

  const api = useMemo<FormBodyApi>(
    () => ({
      renderInput,
      scrollToField: (field) => {
        if (!contentRef.current) return;
        field.measureLayout(contentRef.current, (_left, top) => {
          scrollRef.current?.scrollTo({ y: top < FIRST_FIELD_MAX_TOP ? 0 : top - scrollMargin });
        });
      },
    }),
    [renderInput, scrollMargin],
  );

  return (
    <ScrollComponent
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentInset={CONTENT_INSET}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {form.isDraftRestored && (
          <NoticeBanner
            tone="info"
            icon="history"
            message="Your unsaved changes are back."
            action={form.isSubmitting ? undefined : { label: 'Discard', onPress: form.reset }}
          />
        )}
        <FormBodyContext value={api}>{children}</FormBodyContext>
      </View>
    </ScrollComponent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
