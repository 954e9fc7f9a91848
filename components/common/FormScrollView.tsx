import { useRef, type ReactElement } from 'react';
import { ScrollView, TextInput, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';

/** Room for a field's error text below it. */
const FIELD_CLEARANCE = 32;

/** A scroll view that keeps the focused field in sight when the keyboard shrinks it. */
export function FormScrollView({ onLayout, ...props }: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null as never);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({ y: Math.max(top + height + FIELD_CLEARANCE - layout.height, 0) }),
      // The focused field is in another scroll view.
      () => undefined,
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        revealFocusedField(event);
        onLayout?.(event);
      }}
      {...props}
    />
  );
}
