import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MsdAnalysis, MsdDisplay } from '../../../src/utils/analysis/figures/msd-plot';
import { PARAMETER_LIMITS } from '../../../src/utils/analysis/parameter-limits';
import { parseTypedNumber } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { Slider } from '../../common/Slider';
import { TextField } from '../../common/TextField';
import { formatLag } from './msd-text';

interface TimeStepFieldProps {
  readonly value: number | null;
  /** Null while the field is empty or its text unusable. */
  readonly onChange: (value: number | null) => void;
}

/** It starts empty: a default would give a diffusion coefficient that looks right and is not. */
export function TimeStepField({ value, onChange }: TimeStepFieldProps): ReactElement {
  const [text, setText] = useState(value === null ? '' : String(value));
  const { minimum, maximum } = PARAMETER_LIMITS.timeStepFemtoseconds;
  function handleChange(nextText: string): void {
    const typedValue = parseTypedNumber(nextText);
    setText(nextText);
    onChange(typedValue !== null && typedValue >= minimum && typedValue <= maximum ? typedValue : null);
  }
  return (
    <TextField
      label="Time per frame (fs)"
      value={text}
      placeholder="Not set"
      keyboardType="decimal-pad"
      error={value === null && text.trim() !== '' ? `Enter ${minimum} to ${maximum}` : null}
      onChange={handleChange}
    />
  );
}

interface FitWindowSlidersProps {
  readonly analysis: MsdAnalysis;
  readonly display: MsdDisplay;
  readonly onChange: (changes: Partial<MsdDisplay>) => void;
}

/** Moving one end past the other pushes it along. */
export function FitWindowSliders({ analysis, display, onChange }: FitWindowSlidersProps): ReactElement {
  const { fitStartFraction: start, fitEndFraction: end } = display;
  const sliders = [
    {
      label: 'Fit from',
      fraction: start,
      index: analysis.window.startIndex,
      onChange: (fraction: number) => onChange({ fitStartFraction: fraction, fitEndFraction: Math.max(fraction, end) }),
    },
    {
      label: 'Fit to',
      fraction: end,
      index: analysis.window.endIndex,
      onChange: (fraction: number) =>
        onChange({ fitStartFraction: Math.min(fraction, start), fitEndFraction: fraction }),
    },
  ];
  return (
    <View style={styles.row}>
      {sliders.map(({ index, ...slider }) => (
        <View key={slider.label} style={styles.column}>
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.caption}>
            {`${slider.label} ${formatLag(analysis, index)}`}
          </AppText>
          <Slider {...slider} valueText={formatLag(analysis, index)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, flexDirection: 'row', gap: 16 },
  column: { flex: 1 },
  caption: { marginBottom: -4 },
});
