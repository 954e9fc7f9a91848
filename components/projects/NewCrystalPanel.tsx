import { useMemo, useState, type ReactElement } from 'react';

import { getErrorText } from '../../src/data/error-text';
import {
  buildRecipeCrystal,
  changeRecipeElement,
  changeRecipeSetting,
  changeRecipeSystem,
  createPresetDisplay,
  createRecipe,
  suggestRecipeName,
  type CrystalRecipe,
} from '../../src/data/presets/crystal-recipe';
import { getPreset, type Preset } from '../../src/data/presets/presets';
import { findNameError } from '../../src/data/projects/project';
import { useCreateProject } from '../../src/hooks/useCreateProject';
import type { CellParameters } from '../../src/utils/geometry/cell';
import type { Crystal } from '../../src/utils/structure/types';
import { getSettingConstraints } from '../../src/utils/symmetry/crystal-system';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/Dialog';
import { ElementField } from '../common/ElementField';
import { FieldRow } from '../common/FieldRow';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { TextField } from '../common/TextField';
import { CellFields, describeVolumeAndDensity } from '../lattice/CellFields';
import { SpaceGroupFields } from '../lattice/SpaceGroupFields';
import { BlankLatticeChip, PresetPicker } from './PresetPicker';

function tryBuildCrystal(recipe: CrystalRecipe): { crystal?: Crystal; errorText?: string } {
  try {
    return { crystal: buildRecipeCrystal(recipe) };
  } catch (error) {
    return { errorText: getErrorText(error) };
  }
}

export function NewCrystalPanel({ onClose }: { onClose: () => void }): ReactElement {
  const createProject = useCreateProject();
  const [recipe, setRecipe] = useState(() => createRecipe(getPreset('FCC')));
  const [typedName, setTypedName] = useState<string | null>(null);
  const [cellStatus, setCellStatus] = useState<'untouched' | 'valid' | 'invalid'>('untouched');
  const [cellFieldsKey, setCellFieldsKey] = useState(0);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { crystal, errorText } = useMemo(() => tryBuildCrystal(recipe), [recipe]);
  const name = typedName ?? suggestRecipeName(recipe);
  const nameError = findNameError(name);

  function replaceRecipe(nextRecipe: CrystalRecipe): void {
    setRecipe(nextRecipe);
    setCellStatus('untouched');
    setCellFieldsKey(cellFieldsKey + 1);
  }

  function handleCellChange(cell: CellParameters | null): void {
    setCellStatus(cell ? 'valid' : 'invalid');
    if (cell) setRecipe({ ...recipe, cell });
  }

  function handleCreate(): void {
    if (!crystal) return;
    onClose();
    createProject({
      name,
      source: recipe.elements.length === 0 ? 'blank' : 'preset',
      structure: crystal,
      display: createPresetDisplay(recipe.preset, crystal),
    });
  }

  const presetProps = { preset: recipe.preset, onChange: (preset: Preset) => replaceRecipe(createRecipe(preset)) };
  const hasTypedText = typedName !== null || cellStatus !== 'untouched';
  const hasOneElement = recipe.elements.length === 1;
  const elementFields = recipe.elements.map((symbol, index) => (
    <ElementField
      key={index}
      label={hasOneElement ? 'Element' : `Element ${index + 1}`}
      symbol={symbol}
      isCompact={recipe.elements.length !== 2}
      onChange={(nextSymbol) => replaceRecipe(changeRecipeElement(recipe, index, nextSymbol))}
    />
  ));
  const footer = (
    <>
      {errorText && <Notice tone="error" message={errorText} />}
      {crystal && (
        <AppText variant="secondary">
          {cellStatus === 'invalid'
            ? 'Correct the cell to continue.'
            : `${formatCount(crystal.sites.length, 'site')} · ${describeVolumeAndDensity(crystal)}`}
        </AppText>
      )}
      <Button
        label="Create crystal"
        onPress={handleCreate}
        isDisabled={!crystal || cellStatus === 'invalid' || nameError !== null}
      />
    </>
  );
  return (
    <>
      <Panel
        title="New crystal"
        headerAction={<BlankLatticeChip {...presetProps} />}
        onClose={hasTypedText ? () => setIsConfirmingClose(true) : onClose}
        footer={footer}
      >
        <PresetPicker {...presetProps} />
        <FieldRow weights={[2, 1]}>
          <TextField label="Name" value={name} onChange={setTypedName} error={nameError} selectTextOnFocus />
          {hasOneElement && elementFields[0]}
        </FieldRow>
        {elementFields.length > 1 && <FieldRow>{elementFields}</FieldRow>}
        <SpaceGroupFields
          system={recipe.setting.crystalSystem}
          setting={recipe.setting}
          onSystemChange={(system) => replaceRecipe(changeRecipeSystem(recipe, system))}
          onSettingChange={(setting) => replaceRecipe(changeRecipeSetting(recipe, setting))}
        />
        <CellFields
          key={cellFieldsKey}
          cell={recipe.cell}
          constraints={getSettingConstraints(recipe.setting)}
          onChange={handleCellChange}
        />
      </Panel>
      {isConfirmingClose && (
        <ConfirmDialog
          title="Discard this crystal?"
          message="The values that you typed will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}
