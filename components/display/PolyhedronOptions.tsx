import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CenterChoice } from '../../src/utils/scene/bonding-summary';
import type { DisplaySettings } from '../../src/utils/scene/display-settings';
import { AppText } from '../common/AppText';
import { Chip, ChipGrid } from '../common/Chip';
import { ICONS } from '../common/icons';
import { SwitchRow } from '../common/SwitchRow';
import type { DisplaySectionProps } from './types';

interface PolyhedronOptionsProps extends DisplaySectionProps {
  readonly centers: readonly CenterChoice[];
}

/** Explains why polyhedra are on and none is drawn. */
function describeAbsence(
  { showPolyhedra, mode }: DisplaySettings,
  centers: readonly CenterChoice[],
): string | undefined {
  if (!showPolyhedra || centers.some((center) => center.isActive)) return undefined;
  if (mode === 'spaceFill') return 'Not shown in space-filling mode';
  return centers.length === 0 ? 'No atom has three or more bonds' : 'Choose an element to draw them around';
}

export function PolyhedronOptions({ display, onChange, centers }: PolyhedronOptionsProps): ReactElement {
  const activeElements = centers.filter((center) => center.isActive).map((center) => center.element);
  const toggleCenter = ({ element, isActive }: CenterChoice): void =>
    onChange({
      polyhedronCenters: isActive ? activeElements.filter((other) => other !== element) : [...activeElements, element],
    });

  return (
    <>
      <SwitchRow
        label="Polyhedra"
        description={describeAbsence(display, centers)}
        isOn={display.showPolyhedra}
        onChange={(showPolyhedra) => onChange({ showPolyhedra })}
      />
      {display.showPolyhedra && display.mode !== 'spaceFill' && centers.length > 0 && (
        <ChipGrid>
          <AppText variant="secondary" style={styles.caption}>
            Around
          </AppText>
          {centers.map((center) => (
            <Chip
              key={center.element}
              label={center.element}
              accessibilityLabel={`Polyhedra around ${center.element}`}
              isSelected={center.isActive}
              onPress={() => toggleCenter(center)}
            />
          ))}
          {display.polyhedronCenters !== null && (
            <Chip
              label="Reset"
              accessibilityLabel="Reset polyhedron centres"
              icon={ICONS.retry}
              onPress={() => onChange({ polyhedronCenters: null })}
            />
          )}
        </ChipGrid>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginRight: 4 },
});
