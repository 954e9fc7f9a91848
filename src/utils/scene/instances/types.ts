import type { DisplayMode } from '../display-settings';
import type { InstanceBuffer } from '../instance-buffer';
import type { SceneLayout } from '../layout/scene-layout';
import type { OcclusionField } from '../occlusion';
import type { TranslationLookup } from '../translations';
import type { ColorScheme } from '../types';

/** The instances of all sites, in site order. */
export interface SiteBuffers {
  readonly atoms: InstanceBuffer<Float32Array>;
  readonly atomCenters: InstanceBuffer<Float32Array>;
  readonly atomReferences: InstanceBuffer<Float64Array>;
  readonly bonds: InstanceBuffer<Float32Array>;
  readonly bondReferences: InstanceBuffer<Float64Array>;
  readonly faces: InstanceBuffer<Float32Array>;
  readonly edges: InstanceBuffer<Float32Array>;
  /** No atom is larger. */
  maximumRadius: number;
}

export interface WriterContext {
  readonly layout: SceneLayout;
  readonly mode: DisplayMode;
  readonly colorScheme: ColorScheme;
  readonly isCrystal: boolean;
  /** Whether any bond is stored or any pair is switched on. Only those are drawn at a site whose bonds are hidden. */
  readonly hasChosenBonds: boolean;
  /** 0xRRGGBB by atomic number. */
  readonly colors: readonly number[];
  readonly getTranslation: TranslationLookup;
  /** Only space-filling spheres enclose each other. */
  readonly getOcclusion: OcclusionField | null;
}

/** Appends the instances that belong to one site. */
export type SiteWriter = (siteIndex: number) => void;
