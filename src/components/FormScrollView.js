import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Leaves room for the hint or error below a field.
const INPUT_MARGIN = 32;

function revealFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView.contains(input)) return;
  const coveredHeight =
    input.getBoundingClientRect().bottom + INPUT_MARGIN - scrollView.getBoundingClientRect().bottom;
  if (coveredHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + coveredHeight });
}

/**
 * A ScrollView for use inside a KeyboardAvoidingView. When the keyboard shrinks it, it scrolls to
 * its focused input, as Android does by itself and iOS does not.
 */
export function FormScrollView(props) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);

  return <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props} />;
}
