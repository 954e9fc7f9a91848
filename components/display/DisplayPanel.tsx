import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentProject, useProjectActions } from '../../src/hooks/useProject';
import type { LabelMode } from '../../src/utils/scene/display-settings';
import { canDrawPrism } from '../../src/utils/scene/layout/hexagonal-prism';
import type { Scene } from '../../src/utils/scene/types';
import { isCrystal } from '../../src/utils/structure/structure';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { BondPairList } from './BondPairList';
import { FormEditor } from './FormEditor';
import { ModePicker } from './ModePicker';
import { PolyhedronOptions } from './PolyhedronOptions';

interface DisplayPanelProps {
  /** The scene of the open project. */
  readonly scene: Scene;
  /** Replaces the selection. */
  readonly onSelectSites: (siteIds: number[]) => void;
}

const LABEL_OPTIONS: readonly { value: LabelMode; label: string }[] = [
  { value: 'none', label: 'None' },
  { value: 'element', label: 'Element' },
  { value: 'site', label: 'Site name' },
];

/** The display choices of the open project, as the content of a sheet or a side panel. Each applies at once. */
export function DisplayPanel({ scene, onSelectSites }: DisplayPanelProps): ReactElement | null {
  const document = useCurrentProject();
  const { updateDisplay } = useProjectActions();
  if (!document) return null;
  const { project, structure, basis } = document;
  const { display } = project;
  const sectionProps = { display, onChange: updateDisplay };

  return (
    <View style={styles.sections}>
      <ModePicker {...sectionProps} />
      <View>
        <PolyhedronOptions {...sectionProps} centers={scene.bonding.centers} />
        {isCrystal(structure) && (
          <>
            <SwitchRow
              label="Periodic images"
              isOn={display.showImages}
              onChange={(showImages) => updateDisplay({ showImages })}
            />
            {display.showImages && canDrawPrism(structure.lattice, structure.sites.length) && (
              <SwitchRow
                label="Hexagonal prism"
                description="Repeats the atoms around the cell"
                isOn={display.showPrism}
                onChange={(showPrism) => updateDisplay({ showPrism })}
              />
            )}
            <SwitchRow
              label="Lattice grid"
              isOn={display.showGrid}
              onChange={(showGrid) => updateDisplay({ showGrid })}
            />
            <SwitchRow
              label="Crystal-form regions"
              isOn={display.showRegions}
              onChange={(showRegions) => updateDisplay({ showRegions })}
            />
            {display.showRegions && (
              <FormEditor
                key={project.id}
                {...sectionProps}
                crystal={structure}
                basis={basis}
                onSelectSites={onSelectSites}
              />
            )}
          </>
        )}
      </View>
      <View style={styles.section}>
        <AppText variant="heading" role="heading">
          Atom labels
        </AppText>
        <SegmentedControl
          label="Atom labels"
          options={LABEL_OPTIONS}
          value={display.labels}
          onChange={(labels) => updateDisplay({ labels })}
        />
      </View>
      <BondPairList {...sectionProps} pairs={scene.bonding.pairs} />
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: 12 }, section: { gap: 8 } });
