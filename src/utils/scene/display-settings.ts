/** The display choices of a project. Parsing fills in defaults, so stored settings outlive the addition of a field. */
import { z } from 'zod';

import type { Structure } from '../structure/types';
import { canDrawPrism } from './layout/hexagonal-prism';

export const DISPLAY_MODES = ['ballStick', 'fusedStick', 'spaceFill', 'wireframe'] as const;
const LABEL_MODES = ['none', 'element', 'site'] as const;

const MAX_HALL_NUMBER = 530;
export const MAX_MILLER_INDEX = 12;
export const MAX_FORM_COUNT = 32;
export const FORM_DISTANCE_RANGE_ANGSTROM = { minimum: 0.1, maximum: 1000 };

/** More sites have polyhedra too small to see, which cost several times as much to draw as the atoms. */
const MAX_SITE_COUNT_WITH_POLYHEDRA = 10_000;
/** A cell with more sites shows its structure without the hexagonal prism. */
const MAX_SITE_COUNT_WITH_PRISM = 6;

const millerIndexSchema = z.number().int().min(-MAX_MILLER_INDEX).max(MAX_MILLER_INDEX);

export const crystalFormSchema = z.object({
  /** {hkl} in the conventional cell. */
  indices: z
    .tuple([millerIndexSchema, millerIndexSchema, millerIndexSchema])
    .readonly()
    .refine((indices) => indices.some((index) => index !== 0), 'indices must not all be 0'),
  /** From the center of the cell to each face. */
  distanceAngstrom: z.number().min(FORM_DISTANCE_RANGE_ANGSTROM.minimum).max(FORM_DISTANCE_RANGE_ANGSTROM.maximum),
});

const vectorSchema = z.tuple([z.number(), z.number(), z.number()]).readonly();

/** The symmetry that the forms have. It is stored because carving a particle or doping leaves the structure in P1. */
const formSymmetrySchema = z.object({
  hallNumber: z.number().int().min(1).max(MAX_HALL_NUMBER),
  /** Conventional vectors = `matrix` · the vectors of the cell as first created or imported. */
  matrix: z.tuple([vectorSchema, vectorSchema, vectorSchema]).readonly(),
});

export const displaySettingsSchema = z.object({
  mode: z.enum(DISPLAY_MODES).default('ballStick'),
  labels: z.enum(LABEL_MODES).default('none'),
  showImages: z.boolean().default(true),
  /** Applies only with `showImages`, and while the cell satisfies `canDrawPrism`. */
  showPrism: z.boolean().default(false),
  showPolyhedra: z.boolean().default(true),
  showGrid: z.boolean().default(false),
  showRegions: z.boolean().default(false),
  /** Element symbols. Null chooses the centers from their coordination. */
  polyhedronCenters: z.array(z.string()).nullable().default(null),
  /** The element pairs that the user has switched, by pair key ("O-Ti"). Other pairs have their default. */
  bondPairs: z.record(z.string(), z.boolean()).default({}),
  /** Null is the Bravais–Friedel–Donnay–Harker form. */
  forms: z.array(crystalFormSchema).min(1).max(MAX_FORM_COUNT).nullable().default(null),
  /** Null is the space group of the lattice, in its own cell. */
  formSymmetry: formSymmetrySchema.nullable().default(null),
});

export type CrystalForm = Readonly<z.infer<typeof crystalFormSchema>>;
export type DisplaySettings = Readonly<z.infer<typeof displaySettingsSchema>>;
export type DisplayMode = DisplaySettings['mode'];
export type LabelMode = DisplaySettings['labels'];

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = displaySettingsSchema.parse({});

/** Returns the settings that a new project opens with: a molecule or a very large crystal starts without polyhedra. */
export function createDisplaySettings({ lattice, sites }: Structure): DisplaySettings {
  return {
    ...DEFAULT_DISPLAY_SETTINGS,
    showPolyhedra: lattice !== null && sites.length <= MAX_SITE_COUNT_WITH_POLYHEDRA,
    showPrism: sites.length <= MAX_SITE_COUNT_WITH_PRISM && canDrawPrism(lattice, sites.length),
  };
}
