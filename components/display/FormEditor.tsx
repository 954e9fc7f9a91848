import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { useFormSymmetry } from '../../src/hooks/useFormSymmetry';
import { useWorkspaceActions } from '../../src/hooks/useWorkspace';
import { computeLength, type Vector3 } from '../../src/utils/geometry/vector';
import { clampValue } from '../../src/utils/numbers';
import { FORM_DISTANCE_RANGE_ANGSTROM, MAX_FORM_COUNT } from '../../src/utils/scene/display-settings';
import { buildFormRegion, createCuttingForm, findSitesOutsideForms } from '../../src/utils/scene/guides/crystal-forms';
import { getFormSize, resizeForms, setFormDistance } from '../../src/utils/scene/guides/form-edits';
import type { Crystal, Structure } from '../../src/utils/structure/types';
import { formatFormIndices } from '../../src/utils/text/index-text';
import { formatNumber } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { Button, IconButton } from '../common/Button';
import { ICONS } from '../common/icons';
import { Notice } from '../common/Notice';
import { NumberField } from '../common/NumberField';
import { Slider } from '../common/Slider';
import { showToast } from '../common/toast';
import { NewFormRow } from './NewFormRow';
import type { DisplaySectionProps } from './types';

interface FormEditorProps extends DisplaySectionProps {
  readonly crystal: Crystal;
  readonly basis: Structure | null;
  readonly onSelectSites: (siteIds: number[]) => void;
}

/** The size slider runs between these fractions of the longest cell edge. */
const MIN_SIZE_FRACTION = 0.05;
const MAX_SIZE_FRACTION = 0.75;

export function FormEditor({ display, onChange, crystal, basis, onSelectSites }: FormEditorProps): ReactElement {
  const styles = useStyles();
  const { runBulkTask } = useWorkspaceActions();
  const { lattice } = crystal;
  const { forms: editedForms, formSymmetry } = display;
  const { state, retryJob } = useFormSymmetry(crystal, basis, display);
  const { forms, faces, isClosed } = useMemo(
    () => buildFormRegion(lattice, { forms: editedForms, formSymmetry }),
    [lattice, editedForms, formSymmetry],
  );
  const edgeLength = Math.max(...lattice.vectors.map(computeLength));
  const [minimumSize, sizeRange] = [
    MIN_SIZE_FRACTION * edgeLength,
    (MAX_SIZE_FRACTION - MIN_SIZE_FRACTION) * edgeLength,
  ];

  function addForm(indices: Vector3): void {
    const form = createCuttingForm(lattice, display, indices);
    if (form) onChange({ forms: [...forms, form] });
    else showToast(`The region already has the ${formatFormIndices(indices)} faces`);
  }

  function selectSitesOutside(): void {
    const siteIds = findSitesOutsideForms(crystal, display);
    if (siteIds.length > 0) onSelectSites(siteIds);
    else showToast('No atoms lie outside the region');
  }

  return (
    <View style={styles.editor}>
      <AppText variant="secondary">
        {state.status === 'running' && formSymmetry === null
          ? 'Finding the symmetry…'
          : `${editedForms ? 'Your forms' : 'Predicted habit (BFDH)'}, measured from the centre of the cell. Indices refer to the conventional cell.`}
      </AppText>
      {state.status === 'failed' && (
        <Notice
          message="The symmetry could not be found, so indices refer to this cell."
          action={{ label: 'Retry', onPress: retryJob }}
        />
      )}
      <View style={styles.row}>
        <AppText variant="label">Size</AppText>
        <Slider
          label="Region size"
          fraction={clampValue((getFormSize(forms) - minimumSize) / sizeRange, 0, 1)}
          valueText={`${formatNumber(getFormSize(forms), 1)} Å`}
          onChange={(fraction) => onChange({ forms: resizeForms(forms, minimumSize + fraction * sizeRange) })}
          style={styles.fill}
        />
      </View>
      {forms.map(({ indices, distanceAngstrom }, formIndex) => {
        const name = formatFormIndices(indices);
        const isCut = faces.some((face) => face.formIndex === formIndex);
        return (
          <View key={name} style={styles.row}>
            <View style={styles.formName}>
              <AppText variant="strong">{name}</AppText>
              {!isCut && <AppText variant="caption">Too far to cut</AppText>}
            </View>
            <NumberField
              label={`Distance of ${name} (Å)`}
              value={distanceAngstrom}
              decimalCount={3}
              {...FORM_DISTANCE_RANGE_ANGSTROM}
              onChange={(distance) => onChange({ forms: setFormDistance(forms, formIndex, distance) })}
              style={styles.fill}
            />
            <IconButton
              label={`Remove ${name}`}
              icon={ICONS.delete}
              isDisabled={forms.length === 1}
              onPress={() => onChange({ forms: forms.filter((_, index) => index !== formIndex) })}
            />
          </View>
        );
      })}
      {!isClosed && <Notice message="These forms leave the region open. Add another to close it." />}
      {forms.length < MAX_FORM_COUNT && <NewFormRow onAdd={addForm} />}
      <Button
        label="Select atoms outside"
        variant="tonal"
        isCompact
        onPress={() => runBulkTask(crystal.sites.length, selectSitesOutside)}
      />
      {editedForms && (
        <Button label="Reset to predicted habit" variant="plain" isCompact onPress={() => onChange({ forms: null })} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  editor: { marginTop: 4, padding: 12, gap: 8, borderWidth: 1, borderColor: colors.outline, borderRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  formName: { width: 68 },
  fill: { flex: 1 },
}));
