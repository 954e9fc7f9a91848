import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FIELD_VALUE_INSETS, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { ICONS } from './icons';
import { OptionDialog, type Option } from './OptionDialog';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  readonly label: string;
  readonly valueText: string;
  readonly onPress: () => void;
  readonly error?: string | null;
  /** Drawn in place of `valueText`, which a screen reader still announces. */
  readonly children?: ReactNode;
}

/** A field whose value is chosen in a dialog that the caller opens. */
export function PickerField({ label, valueText, onPress, error, children }: PickerFieldProps): ReactElement {
  return (
    <FieldFrame label={label} error={error}>
      <Touchable label={`${label}: ${valueText}`} onPress={onPress} style={styles.value}>
        <View style={styles.text}>
          {children ?? (
            <AppText variant="fieldValue" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.1}>
              {valueText}
            </AppText>
          )}
        </View>
        <Icon path={ICONS.chevronDown} size={15} color="secondaryText" />
      </Touchable>
    </FieldFrame>
  );
}

interface SelectFieldProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SelectField<Value>({ label, options, value, onChange }: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === value)?.label ?? ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { ...FIELD_VALUE_INSETS, paddingRight: 7, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flex: 1, overflow: 'hidden' },
});
