// Embeds each molecule of scripts/molecule-library.csv and writes the asset that the app bundles.
import { readFileSync, writeFileSync } from 'node:fs';

import Papa from 'papaparse';
import { z } from 'zod';

import { writeMol } from '../src/utils/formats/mol/write-mol';
import { embedSmiles } from '../src/utils/molecule/embedding/embed';
import { LIBRARY_CATEGORIES, type LibraryMolecule } from '../src/utils/molecule/library';
import { computeComposition, formatHillFormula } from '../src/utils/structure/composition';

const SOURCE_PATH = 'scripts/molecule-library.csv';
const OUTPUT_PATH = 'assets/molecule-library.json';

const rowSchema = z.object({
  name: z.string().min(1),
  category: z.enum(LIBRARY_CATEGORIES),
  formula: z.string(),
  smiles: z.string(),
});

function buildMolecule(row: z.infer<typeof rowSchema>): LibraryMolecule {
  const structure = embedSmiles(row.smiles);
  const formula = formatHillFormula(computeComposition(structure.sites));
  if (formula !== row.formula) throw new Error(`${row.name}: SMILES gives ${formula}; expected ${row.formula}`);
  return { ...row, molfile: writeMol(structure, row.name) };
}

const { data } = Papa.parse(readFileSync(SOURCE_PATH, 'utf8'), { header: true, skipEmptyLines: true });
const molecules = z.array(rowSchema).parse(data).map(buildMolecule);
// One molecule a line keeps diffs readable.
writeFileSync(OUTPUT_PATH, `[\n${molecules.map((molecule) => JSON.stringify(molecule)).join(',\n')}\n]\n`);
console.log(`Wrote ${molecules.length} molecules to ${OUTPUT_PATH}`);
