import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../../context/theme';
import {
  convertIsovalueToPosition,
  convertPositionToIsovalue,
  formatIsovalue,
  type IsovalueRange,
} from '../../src/utils/orbitals/isovalue';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { NumberField } from '../common/NumberField';
import { Slider } from '../common/Slider';
import { Touchable } from '../common/Touchable';

const TYPED_DECIMAL_COUNT = 12;

interface IsovalueControlProps {
  readonly range: IsovalueRange;
  readonly isovalue: number;
  /** False for a density, which has only a positive surface. */
  readonly isSigned: boolean;
  readonly onChange: (isovalue: number) => void;
}

function IsovalueDialog({
  range,
  isovalue,
  onChange,
  onClose,
}: IsovalueControlProps & { onClose: () => void }): ReactElement {
  const [typedValue, setTypedValue] = useState(isovalue);
  const [isValid, setIsValid] = useState(true);

  function handleTypedValue(value: number): void {
    setTypedValue(value);
    setIsValid(true);
  }

  function applyValue(): void {
    onChange(typedValue);
    onClose();
  }

  return (
    <Dialog
      title="Isovalue"
      onClose={onClose}
      footer={<Button label="Apply" isDisabled={!isValid} onPress={applyValue} />}
    >
      <NumberField
        label="Exact value"
        autoFocus
        value={typedValue}
        minimum={range.min}
        maximum={range.max}
        decimalCount={TYPED_DECIMAL_COUNT}
        onChange={handleTypedValue}
        onInvalid={() => setIsValid(false)}
      />
    </Dialog>
  );
}

/** A logarithmic slider, with a value that can be tapped and typed. */
export function IsovalueControl(props: IsovalueControlProps): ReactElement {
  const { range, isovalue, isSigned, onChange } = props;
  const [isTyping, setIsTyping] = useState(false);
  const valueText = `${isSigned ? '±' : ''}${formatIsovalue(isovalue)}`;
  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="strong">Isovalue</AppText>
        <Touchable label={`Type an isovalue, now ${valueText}`} onPress={() => setIsTyping(true)} style={styles.value}>
          <AppText variant="strong" color="onPrimaryContainer" style={styles.valueText}>
            {valueText}
          </AppText>
        </Touchable>
      </View>
      <Slider
        label="Isovalue"
        fraction={convertIsovalueToPosition(range, isovalue)}
        valueText={valueText}
        onChange={(position) => onChange(convertPositionToIsovalue(range, position))}
        style={styles.slider}
      />
      {isTyping && <IsovalueDialog {...props} onClose={() => setIsTyping(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { minWidth: 2 * TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
  valueText: { fontVariant: ['tabular-nums'] },
  slider: { marginTop: -8 },
});
