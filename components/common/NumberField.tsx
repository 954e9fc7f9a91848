import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { formatNumber, parseTypedNumber } from '../../src/utils/text/number-text';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Pick<
  TextFieldProps,
  'label' | 'error' | 'isLocked' | 'style' | 'onBlur' | 'autoFocus'
> {
  readonly value: number;
  /** Called for each keystroke that gives a valid number. */
  readonly onChange: (value: number) => void;
  /** Called for each keystroke that does not. The typed text stays, with its error. */
  readonly onInvalid?: () => void;
  readonly minimum?: number;
  readonly maximum?: number;
  readonly isInteger?: boolean;
  /** A further rule. Returns the text to show, or null. */
  readonly findError?: (value: number) => string | null;
  readonly decimalCount?: number;
}

/** iOS's decimal keypad has no minus key. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField(props: NumberFieldProps): ReactElement {
  const {
    value,
    onChange,
    onInvalid,
    minimum = -Infinity,
    maximum = Infinity,
    isInteger,
    findError,
    decimalCount = 5,
    error,
    ...fieldProps
  } = props;
  const [typedText, setTypedText] = useState<string | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    // The typed text stays while it spells the value, so that "4." and "4.0" survive.
    setPreviousValue(value);
    const typedValue = parseTypedNumber(typedText ?? '');
    if (typedValue === null || Math.abs(typedValue - value) > 1e-9) setTypedText(null);
  }

  function findTextError(text: string): string | null {
    const typedValue = parseTypedNumber(text);
    if (typedValue === null) return 'Enter a number';
    if (isInteger && !Number.isInteger(typedValue)) return 'Enter a whole number';
    if (typedValue >= minimum && typedValue <= maximum) return findError?.(typedValue) ?? null;
    if (maximum === Infinity) return `Enter ${minimum} or more`;
    return minimum === -Infinity ? `Enter ${maximum} or less` : `Enter ${minimum} to ${maximum}`;
  }

  function handleChange(text: string): void {
    setTypedText(text);
    const typedValue = parseTypedNumber(text);
    if (typedValue !== null && findTextError(text) === null) onChange(typedValue);
    else onInvalid?.();
  }

  const shownText = props.isLocked ? null : typedText;
  const unsignedKeyboard = isInteger ? 'number-pad' : 'decimal-pad';
  return (
    <TextField
      {...fieldProps}
      value={shownText ?? formatNumber(value, decimalCount)}
      onChange={handleChange}
      error={(shownText === null ? null : findTextError(shownText)) ?? error}
      keyboardType={minimum < 0 ? SIGNED_KEYBOARD : unsignedKeyboard}
      selectTextOnFocus
    />
  );
}
