import type { ReactElement } from 'react';

import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { useWorkspaceActions, useWorkspaceState } from '../../src/hooks/useWorkspace';
import { convertToSubscripts } from '../../src/utils/structure/composition';
import {
  createAtomicAdsorbate,
  DEFAULT_HEIGHT_ANGSTROM,
  HEIGHT_LIMITS_ANGSTROM,
  MOLECULAR_ADSORBATES,
  type Adsorbate,
} from '../../src/utils/surface/adsorbates';
import { Chip, ChipGrid, ChipRow } from '../common/Chip';
import { ElementField } from '../common/ElementField';
import { FieldRow } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';
import { SelectField } from '../common/SelectField';

interface AdsorbateChoice {
  readonly adsorbate: Adsorbate;
  readonly usesBondLength: boolean;
  readonly heightAngstrom: number;
  readonly isHeightValid: boolean;
}

export const DEFAULT_ADSORBATE_CHOICE: AdsorbateChoice = {
  adsorbate: createAtomicAdsorbate('O'),
  usesBondLength: false,
  heightAngstrom: DEFAULT_HEIGHT_ANGSTROM,
  isHeightValid: true,
};

const DISTANCE_OPTIONS = [
  { value: false, label: 'Height', description: 'The height that you type, above the site' },
  { value: true, label: 'Bond length', description: 'From the covalent radii of the atoms' },
];

export function AdsorbateForm({
  choice,
  onChange,
}: {
  choice: AdsorbateChoice;
  onChange: (choice: AdsorbateChoice) => void;
}): ReactElement {
  const recentElements = useWorkspaceState((state) => state.recentElements);
  const { setElement } = useWorkspaceActions();
  const { adsorbate, usesBondLength, heightAngstrom } = choice;
  const ChipLayout = useIsWideLayout() ? ChipGrid : ChipRow;
  const isAtom = adsorbate.ligands.length === 0;

  function chooseAdsorbate(nextAdsorbate: Adsorbate): void {
    const isNextAtom = nextAdsorbate.ligands.length === 0;
    // A molecule starts at bond length and an atom at the typed height.
    const distanceChanges = isAtom === isNextAtom ? {} : { usesBondLength: !isNextAtom, isHeightValid: true };
    onChange({ ...choice, adsorbate: nextAdsorbate, ...distanceChanges });
  }

  function chooseElement(symbol: string): void {
    setElement(symbol);
    chooseAdsorbate(createAtomicAdsorbate(symbol));
  }

  return (
    <>
      <ChipLayout>
        <Chip
          label="Atom"
          accessibilityLabel="Single atom"
          isSelected={isAtom}
          onPress={() => chooseAdsorbate(createAtomicAdsorbate(adsorbate.anchor))}
        />
        {MOLECULAR_ADSORBATES.map((molecule) => (
          <Chip
            key={molecule.formula}
            label={convertToSubscripts(molecule.formula)}
            isSelected={molecule === adsorbate}
            onPress={() => chooseAdsorbate(molecule)}
          />
        ))}
      </ChipLayout>
      <FieldRow weights={[4, 5, 4.4]}>
        {isAtom && (
          <ElementField symbol={adsorbate.anchor} recentSymbols={recentElements} isCompact onChange={chooseElement} />
        )}
        <SelectField
          label="Position by"
          options={DISTANCE_OPTIONS}
          value={usesBondLength}
          onChange={(value) => onChange({ ...choice, usesBondLength: value, isHeightValid: true })}
        />
        {!usesBondLength && (
          <NumberField
            label="Height (Å)"
            value={heightAngstrom}
            {...HEIGHT_LIMITS_ANGSTROM}
            onChange={(value) => onChange({ ...choice, heightAngstrom: value, isHeightValid: true })}
            onInvalid={() => onChange({ ...choice, isHeightValid: false })}
          />
        )}
      </FieldRow>
    </>
  );
}
