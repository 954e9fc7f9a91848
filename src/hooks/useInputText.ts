import { useState } from 'react';

/**
 * Mirrors `value` beside the input. A panel's content receives new props one render late, through its portal, and a
 * native input that is given its previous text for that render moves the cursor.
 */
export function useInputText(
  value: string,
  onChange: (text: string) => void,
): { value: string; onChangeText: (text: string) => void } {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return {
    value: text,
    onChangeText(nextText) {
      setText(nextText);
      onChange(nextText);
    },
  };
}
