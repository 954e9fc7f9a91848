import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/theme';
import { SwitchRow } from '../common/SwitchRow';

export const LOBES = [
  { sign: 'positive', label: 'Positive lobe', color: 'positiveLobe' },
  { sign: 'negative', label: 'Negative lobe', color: 'negativeLobe' },
] as const;

export type LobeVisibility = Readonly<Record<(typeof LOBES)[number]['sign'], boolean>>;

interface LobeSwitchesProps {
  readonly visibility: LobeVisibility;
  /** False for a density, which has only a positive surface. */
  readonly isSigned: boolean;
  readonly onChange: (visibility: LobeVisibility) => void;
}

export function LobeSwitches({ visibility, isSigned, onChange }: LobeSwitchesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {LOBES.map(({ sign, label, color }) => {
        const isAbsent = sign === 'negative' && !isSigned;
        return (
          <SwitchRow
            key={sign}
            label={label}
            leading={<View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
            isOn={visibility[sign] && !isAbsent}
            isDisabled={isAbsent}
            onChange={(isOn) => onChange({ ...visibility, [sign]: isOn })}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 12, borderRadius: 6 } });
