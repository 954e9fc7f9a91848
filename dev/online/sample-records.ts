/** The records of the search stand-in: library molecules and preset crystals, under the databases' IDs. */
import { loadMoleculeLibrary } from '../../src/data/molecule-library';
import { buildRecipeCrystal, createRecipe } from '../../src/data/presets/crystal-recipe';
import { PRESETS } from '../../src/data/presets/presets';
import type { SearchRow, StructureReply } from '../../src/data/services/backend-contract';
import { writeCif } from '../../src/utils/formats/cif/write-cif';
import { readMolecule } from '../../src/utils/formats/mol/read-mol';
import { computeComposition, computeMolarMass, formatFormulaUnit } from '../../src/utils/structure/composition';
import { formatCount } from '../../src/utils/text/number-text';

export interface SampleRecord {
  readonly row: SearchRow;
  readonly structure: StructureReply;
}

const MOLECULE_IDS: Record<string, string> = {
  Aspirin: '2244',
  Caffeine: '2519',
  Paracetamol: '1983',
  Water: '962',
  Methanol: '887',
  Ethanol: '702',
  Benzene: '241',
  'Acetic acid': '176',
  'Benzoic acid': '243',
  Glycine: '750',
};

/** Each preset gives its default compound. */
const PRESET_IDS: Record<string, readonly string[]> = {
  BCC: ['mp-13'],
  FCC: ['mp-134'],
  HCP: ['mp-153'],
  Diamond: ['mp-149'],
  'Zinc blende': ['mp-2534'],
  Wurtzite: ['mp-804'],
  'Rock salt': ['mp-22862', 'cod-1000041'],
  Rutile: ['mp-2657'],
  Perovskite: ['mp-5229'],
};

export function listMoleculeRecords(): SampleRecord[] {
  return loadMoleculeLibrary()
    .filter(({ name }) => name in MOLECULE_IDS)
    .map(({ name, formula, molfile }) => {
      const molarMass = computeMolarMass(computeComposition(readMolecule(molfile).sites));
      return {
        row: {
          id: MOLECULE_IDS[name],
          title: name,
          preview: `${formula} · ${molarMass.toFixed(2)}`,
          source: 'pubchem',
        },
        structure: { format: 'mol', text: molfile },
      };
    });
}

export function listMaterialRecords(): SampleRecord[] {
  return PRESETS.filter(({ label }) => label in PRESET_IDS).flatMap((preset) => {
    const recipe = createRecipe(preset);
    const crystal = buildRecipeCrystal(recipe);
    const formula = formatFormulaUnit(crystal.sites);
    const spaceGroup = recipe.setting.hmSetting.split(':')[0].replaceAll(' ', '');
    const preview = [formula, spaceGroup, formatCount(crystal.sites.length, 'site'), 'stand-in'].join(' · ');
    return PRESET_IDS[preset.label].map((id): SampleRecord => ({
      row: { id, title: formula, preview, source: id.startsWith('mp-') ? 'materials-project' : 'cod' },
      structure: { format: 'cif', text: writeCif(crystal, id) },
    }));
  });
}
