import { BondGraph } from '../structure/bonding/bond-graph';
import type { BondNode } from '../structure/bonding/types';
import type { Structure } from '../structure/types';
import { buildAtomLabels, buildLegend } from './annotations';
import { summarizeBonding } from './bonding-summary';
import { computeBounds } from './bounds';
import { listElementColors } from './colors';
import type { DisplaySettings, LabelMode } from './display-settings';
import { addPlaneGuides, buildLatticeGuides, type Guides } from './guides/guides';
import { listPlanePolygons } from './guides/plane-polygons';
import { writeSiteInstances, type SiteInstances } from './instances/site-instances';
import type { WriterContext } from './instances/types';
import { buildSceneLayout } from './layout/scene-layout';
import { buildOcclusionField } from './occlusion';
import { createTranslationLookup } from './translations';
import type { ColorScheme, Scene, SceneLabel } from './types';

export interface SceneInput {
  readonly structure: Structure;
  readonly display: DisplaySettings;
  readonly colorScheme: ColorScheme;
}

interface SiteState {
  readonly context: WriterContext;
  readonly instances: SiteInstances;
}

interface BuilderState {
  readonly input: SceneInput;
  readonly graph: BondGraph;
  readonly siteState: SiteState;
  readonly latticeGuides: Guides;
  readonly atomLabels: readonly SceneLabel[];
}

const NO_INSTANCES = new Float32Array(0);
const SITE_SETTINGS = ['mode', 'showImages', 'showPrism', 'showPolyhedra', 'polyhedronCenters', 'bondPairs'] as const;
const GUIDE_SETTINGS = ['showGrid', 'showRegions', 'forms', 'formSymmetry'] as const;

function haveEqualSettings(first: SceneInput, second: SceneInput, keys: readonly (keyof DisplaySettings)[]): boolean {
  return first.colorScheme === second.colorScheme && keys.every((key) => first.display[key] === second.display[key]);
}

/** False if every site has to be drawn again. */
export function haveEqualSiteSettings(first: SceneInput, second: SceneInput): boolean {
  return haveEqualSettings(first, second, SITE_SETTINGS);
}

function hasChosenBonds({ bonds }: Structure, { bondPairs }: DisplaySettings): boolean {
  return bonds.length > 0 || Object.values(bondPairs).includes(true);
}

/** A derived bond is always single. */
function hasMultipleBonds({ bonds }: Structure): boolean {
  for (const { order } of bonds) if (order > 1) return true;
  return false;
}

function buildSiteState({ structure, display, colorScheme }: SceneInput, graph: BondGraph): SiteState {
  const { lattice } = structure;
  const layout = buildSceneLayout(graph.nodes, lattice, display, null);
  const getTranslation = createTranslationLookup(lattice?.vectors);
  const context: WriterContext = {
    layout,
    mode: display.mode,
    colorScheme,
    isCrystal: lattice !== null,
    hasChosenBonds: hasChosenBonds(structure, display),
    colors: listElementColors(colorScheme, display.mode === 'wireframe'),
    getTranslation,
    getOcclusion: display.mode === 'spaceFill' ? buildOcclusionField(layout, getTranslation) : null,
  };
  return { context, instances: writeSiteInstances(context, null) };
}

/** Keeps the occlusion field, which a few atoms do not visibly change. */
function updateSiteState(
  { structure, display }: SceneInput,
  graph: BondGraph,
  previous: SiteState,
  changedNodes: ReadonlySet<BondNode>,
): SiteState {
  const history = { layout: previous.context.layout, changedNodes };
  const layout = buildSceneLayout(graph.nodes, structure.lattice, display, history);
  const context = { ...previous.context, layout, hasChosenBonds: hasChosenBonds(structure, display) };
  return { context, instances: writeSiteInstances(context, previous.instances) };
}

function updateAtomLabels(
  siteState: SiteState,
  labelMode: LabelMode,
  previous: BuilderState | null,
): readonly SceneLabel[] {
  const { context, instances } = siteState;
  if (previous?.input.display.labels !== labelMode) return buildAtomLabels(context.layout, instances, labelMode, null);
  if (previous.siteState === siteState) return previous.atomLabels;
  const history = { labels: previous.atomLabels, images: previous.siteState.context.layout.images };
  return buildAtomLabels(context.layout, instances, labelMode, history);
}

function assembleScene({ input, graph, siteState, latticeGuides, atomLabels }: BuilderState): Scene {
  const { structure, display, colorScheme } = input;
  const { buffers } = siteState.instances;
  const planes = listPlanePolygons(structure);
  const guides = addPlaneGuides(latticeGuides, planes, colorScheme);
  const isWireframe = display.mode === 'wireframe';
  const latticeVectors = structure.lattice?.vectors ?? null;
  return {
    atoms: buffers.atoms.getValues(),
    atomReferences: buffers.atomReferences.getValues(),
    bonds: isWireframe ? NO_INSTANCES : buffers.bonds.getValues(),
    bondLines: isWireframe ? buffers.bonds.getValues() : NO_INSTANCES,
    hasMultipleBonds: hasMultipleBonds(structure),
    bondReferences: buffers.bondReferences.getValues(),
    polyhedronEdges: buffers.edges.getValues(),
    polyhedronFaces: buffers.faces.getValues(),
    guideLines: guides.lines.getValues(),
    guideFaces: guides.faces.getValues(),
    atomLabels,
    guideLabels: guides.labels,
    legend: buildLegend(graph.nodes, colorScheme),
    bounds: computeBounds(buffers.atomCenters.getValues(), buffers.maximumRadius, latticeVectors, guides.corners),
    latticeVectors,
    planes,
    bonding: summarizeBonding(graph.listPairs(), siteState.context.layout),
  };
}

/** Builds the scenes of a structure as it is edited, redoing only what each edit or change of settings affects. */
export class SceneBuilder {
  private state: BuilderState | null = null;

  update(structure: Structure, display: DisplaySettings, colorScheme: ColorScheme): Scene {
    const input = { structure, display, colorScheme };
    const previous = this.state;
    // The graph changes in place, so a failure part of the way must not leave it for the next update.
    this.state = null;
    const graph = previous?.graph ?? new BondGraph(structure, display.bondPairs);
    const changedNodes = previous && graph.update(structure, display.bondPairs);

    let siteState: SiteState;
    if (!previous || !changedNodes || !haveEqualSiteSettings(previous.input, input)) {
      siteState = buildSiteState(input, graph);
    } else if (changedNodes.size === 0 && structure.sites.length === previous.input.structure.sites.length) {
      siteState = previous.siteState;
    } else {
      siteState = updateSiteState(input, graph, previous.siteState, changedNodes);
    }
    const latticeGuides =
      previous?.input.structure.lattice === structure.lattice &&
      haveEqualSettings(previous.input, input, GUIDE_SETTINGS)
        ? previous.latticeGuides
        : buildLatticeGuides(structure.lattice, display, colorScheme);

    const atomLabels = updateAtomLabels(siteState, display.labels, previous);

    this.state = { input, graph, siteState, latticeGuides, atomLabels };
    return assembleScene(this.state);
  }
}

export function buildScene(structure: Structure, display: DisplaySettings, colorScheme: ColorScheme): Scene {
  return new SceneBuilder().update(structure, display, colorScheme);
}
