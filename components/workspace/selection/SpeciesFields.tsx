import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkspaceState } from '../../../src/hooks/useWorkspace';
import {
  getMaxOccupancy,
  OCCUPANCY_RESOLUTION,
  removeSpecies,
  setOccupancy,
  substituteSpecies,
} from '../../../src/utils/structure/edits/species';
import type { Species } from '../../../src/utils/structure/types';
import { IconButton } from '../../common/Button';
import { ElementField } from '../../common/ElementField';
import { FieldRow } from '../../common/FieldRow';
import { ICONS } from '../../common/icons';
import { NumberField } from '../../common/NumberField';

interface SpeciesFieldsProps {
  readonly species: readonly Species[];
  readonly onChange: (species: readonly Species[]) => void;
  /** Called for each valid keystroke in an occupancy, until `onBlur`. */
  readonly onType: (species: readonly Species[]) => void;
  readonly onBlur: () => void;
}

/** The elements that share a site. The rows are alphabetical, so that they stay in position while one is typed in. */
export function SpeciesFields({ species, onChange, onType, onBlur }: SpeciesFieldsProps): ReactElement[] {
  const recentElements = useWorkspaceState((state) => state.recentElements);
  return [...species]
    .sort((first, second) => first.element.localeCompare(second.element))
    .map(({ element, occupancy }) => (
      <View key={element} style={styles.row}>
        <View style={styles.fields}>
          <FieldRow>
            <ElementField
              symbol={element}
              isCompact
              recentSymbols={recentElements}
              onChange={(symbol) => onChange(substituteSpecies(species, element, symbol))}
            />
            <NumberField
              label={`${element} occupancy`}
              value={occupancy}
              minimum={OCCUPANCY_RESOLUTION}
              maximum={getMaxOccupancy(species, element)}
              onChange={(value) => onType(setOccupancy(species, element, value))}
              onBlur={onBlur}
            />
          </FieldRow>
        </View>
        <IconButton
          label={`Remove ${element}`}
          icon={ICONS.minus}
          style={styles.remove}
          onPress={() => onChange(removeSpecies(species, element))}
        />
      </View>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  fields: { flex: 1 },
  remove: { marginTop: 6 },
});
