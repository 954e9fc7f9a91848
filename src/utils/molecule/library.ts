/** The records of the bundled molecule library. */
export const LIBRARY_CATEGORIES = [
  'VSEPR shapes',
  'Hydrocarbons',
  'Functional groups',
  'Small molecules',
  'Solvents',
  'Amino acids',
  'Sugars',
  'Nucleobases',
  'Drugs',
  'Natural products',
  'Cages and macrocycles',
  'Metal complexes',
] as const;

export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number];

export interface LibraryMolecule {
  readonly name: string;
  readonly category: LibraryCategory;
  /** In Hill order, in ASCII, without the charge. */
  readonly formula: string;
  readonly smiles: string;
  /** The relaxed 3D structure, with hydrogens. */
  readonly molfile: string;
}
