/** Prototype structures, with customary room-temperature lattice constants in Å. */
import type { Vector3 } from '../../utils/geometry/vector';

export const PRESET_CATEGORIES = ['Metals', 'Semiconductors', 'Ionic', 'Layered'] as const;
type PresetCategory = (typeof PRESET_CATEGORIES)[number];

export interface PresetCompound {
  readonly a: number;
  readonly c?: number;
  /** By default the element's name, or the formula. */
  readonly name?: string;
}

export interface Preset {
  readonly label: string;
  /** Null for the blank lattice. */
  readonly category: PresetCategory | null;
  /** Textbooks draw this structure type with balls and sticks only. */
  readonly hidesPolyhedra?: boolean;
  /** The `hmSetting` of the space group. */
  readonly setting: string;
  /** For each element, the positions of the asymmetric unit. */
  readonly positions: readonly (readonly Vector3[])[];
  /** Keyed by the elements, joined with spaces. The first is the default. */
  readonly compounds: Readonly<Record<string, PresetCompound>>;
}

const ORIGIN: Vector3 = [0, 0, 0];
const BODY_CENTER: Vector3 = [0.5, 0.5, 0.5];
const TETRAHEDRAL_HOLE: Vector3 = [0.25, 0.25, 0.25];
/** On the threefold axis of a hexagonal cell. */
const createAxialPosition = (z: number): Vector3 => [1 / 3, 2 / 3, z];

// prettier-ignore
export const PRESETS: readonly Preset[] = [
  { label: 'Simple cubic', category: 'Metals', setting: 'P m -3 m', positions: [[ORIGIN]], compounds: { Po: { a: 3.359 } } },
  {
    label: 'BCC', category: 'Metals', setting: 'I m -3 m', positions: [[ORIGIN]],
    compounds: {
      Fe: { a: 2.8665 }, Li: { a: 3.51 }, Na: { a: 4.291 }, K: { a: 5.328 }, V: { a: 3.03 }, Cr: { a: 2.885 },
      Nb: { a: 3.3 }, Mo: { a: 3.147 }, Ba: { a: 5.028 }, Ta: { a: 3.301 }, W: { a: 3.165 },
    },
  },
  {
    label: 'FCC', category: 'Metals', setting: 'F m -3 m', positions: [[ORIGIN]],
    compounds: {
      Al: { a: 4.05 }, Ca: { a: 5.588 }, Ni: { a: 3.524 }, Cu: { a: 3.615 }, Sr: { a: 6.085 }, Rh: { a: 3.803 },
      Pd: { a: 3.891 }, Ag: { a: 4.086 }, Ir: { a: 3.839 }, Pt: { a: 3.924 }, Au: { a: 4.078 }, Pb: { a: 4.951 },
    },
  },
  {
    label: 'HCP', category: 'Metals', setting: 'P 63/m m c', positions: [[createAxialPosition(0.25)]],
    compounds: {
      Mg: { a: 3.209, c: 5.211 }, Be: { a: 2.286, c: 3.584 }, Ti: { a: 2.951, c: 4.686 }, Co: { a: 2.507, c: 4.07 },
      Zn: { a: 2.665, c: 4.947 }, Zr: { a: 3.232, c: 5.147 }, Ru: { a: 2.706, c: 4.282 }, Cd: { a: 2.979, c: 5.619 },
      Hf: { a: 3.196, c: 5.051 }, Re: { a: 2.761, c: 4.456 }, Os: { a: 2.734, c: 4.317 },
    },
  },
  {
    label: 'Diamond', category: 'Semiconductors', setting: 'F d -3 m:1', positions: [[ORIGIN]],
    compounds: { Si: { a: 5.431 }, C: { a: 3.567, name: 'Diamond' }, Ge: { a: 5.658 }, Sn: { a: 6.489, name: 'Grey tin' } },
  },
  {
    label: 'Zinc blende', hidesPolyhedra: true, category: 'Semiconductors', setting: 'F -4 3 m', positions: [[ORIGIN], [TETRAHEDRAL_HOLE]],
    compounds: {
      'Ga As': { a: 5.653, name: 'Gallium arsenide' }, 'Ga P': { a: 5.451 }, 'In P': { a: 5.869 }, 'In As': { a: 6.058 },
      'Zn S': { a: 5.41 }, 'Zn Se': { a: 5.668 }, 'Cd Te': { a: 6.482 }, 'Si C': { a: 4.36 },
    },
  },
  {
    label: 'Wurtzite', hidesPolyhedra: true, category: 'Semiconductors', setting: 'P 63 m c',
    positions: [[createAxialPosition(0)], [createAxialPosition(0.377)]],
    compounds: { 'Ga N': { a: 3.189, c: 5.185, name: 'Gallium nitride' }, 'Al N': { a: 3.112, c: 4.982 }, 'Zn O': { a: 3.25, c: 5.207 } },
  },
  {
    label: 'Rock salt', hidesPolyhedra: true, category: 'Ionic', setting: 'F m -3 m', positions: [[ORIGIN], [BODY_CENTER]],
    compounds: {
      'Na Cl': { a: 5.64, name: 'Rock salt' }, 'K Cl': { a: 6.293 }, 'Li F': { a: 4.027 }, 'Mg O': { a: 4.212 },
      'Ni O': { a: 4.177 }, 'Pb S': { a: 5.936 }, 'Ti N': { a: 4.242 },
    },
  },
  {
    label: 'CsCl', hidesPolyhedra: true, category: 'Ionic', setting: 'P m -3 m', positions: [[BODY_CENTER], [ORIGIN]],
    compounds: { 'Cs Cl': { a: 4.123, name: 'Caesium chloride' } },
  },
  {
    label: 'Fluorite', hidesPolyhedra: true, category: 'Ionic', setting: 'F m -3 m', positions: [[ORIGIN], [TETRAHEDRAL_HOLE]],
    compounds: { 'Ca F': { a: 5.463, name: 'Fluorite' }, 'Ce O': { a: 5.411 }, 'U O': { a: 5.47 } },
  },
  {
    label: 'Rutile', category: 'Ionic', setting: 'P 42/m n m', positions: [[ORIGIN], [[0.3048, 0.3048, 0]]],
    compounds: { 'Ti O': { a: 4.594, c: 2.959, name: 'Rutile' }, 'Sn O': { a: 4.737, c: 3.186 } },
  },
  {
    label: 'Perovskite', category: 'Ionic', setting: 'P m -3 m', positions: [[ORIGIN], [BODY_CENTER], [[0.5, 0.5, 0]]],
    compounds: { 'Sr Ti O': { a: 3.905, name: 'Strontium titanate' }, 'K Ta O': { a: 3.989 }, 'Ba Zr O': { a: 4.193 } },
  },
  {
    label: 'Graphite', category: 'Layered', setting: 'P 63/m m c', positions: [[[0, 0, 0.25], createAxialPosition(0.25)]],
    compounds: { C: { a: 2.464, c: 6.711, name: 'Graphite' } },
  },
  {
    label: 'Graphene', category: 'Layered', setting: 'P 6/m m m', positions: [[createAxialPosition(0.5)]],
    compounds: { C: { a: 2.464, c: 15, name: 'Graphene' } },
  },
  {
    label: 'h-BN', category: 'Layered', setting: 'P 63/m m c',
    positions: [[createAxialPosition(0.25)], [createAxialPosition(0.75)]],
    compounds: { 'B N': { a: 2.504, c: 6.661, name: 'Hexagonal boron nitride' } },
  },
  {
    label: 'MoS₂', category: 'Layered', setting: 'P 63/m m c',
    positions: [[createAxialPosition(0.25)], [createAxialPosition(0.621)]],
    compounds: { 'Mo S': { a: 3.16, c: 12.294, name: 'Molybdenum disulfide' }, 'W S': { a: 3.153, c: 12.323 } },
  },
  { label: 'Blank lattice', category: null, setting: 'P 1', positions: [], compounds: { '': { a: 5, name: 'New crystal' } } },
];

export function getPreset(label: string): Preset {
  const preset = PRESETS.find((candidate) => candidate.label === label);
  if (!preset) throw new Error(`no preset has label "${label}"`);
  return preset;
}
