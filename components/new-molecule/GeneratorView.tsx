import type { ReactElement } from 'react';

import { getErrorText } from '../../src/data/error-text';
import type { ProjectDraft } from '../../src/data/projects/types';
import { useCandidateBuild } from '../../src/hooks/useCandidateBuild';
import { useGenerator } from '../../src/hooks/useGenerator';
import { formatMolarMass, formatMolecularFormula } from '../../src/utils/molecule/generator/formula-text';
import type { Candidate, Interpretation } from '../../src/utils/molecule/generator/types';
import { formatCount } from '../../src/utils/text/number-text';
import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { CandidateTile } from './CandidateTile';
import { FaultExcerpt } from './FaultExcerpt';
import { GeneratorExamples } from './GeneratorExamples';
import { TileList, type TileSection } from './TileList';

interface GeneratorViewProps {
  readonly text: string;
  readonly onTextChange: (text: string) => void;
  readonly onCreate: (draft: ProjectDraft) => void;
}

interface Choice {
  readonly candidate: Candidate;
  readonly title: string;
  readonly projectName: string;
  readonly isProminent: boolean;
}

const MIN_TILE_WIDTH = 150;
const NOTATION_NAMES = { smiles: 'As SMILES', formula: 'As a formula', name: 'From the library' };

function describeCount({ isomerCount, isTruncated }: Interpretation): string[] {
  if (isomerCount === null) return [];
  return [`${isTruncated ? 'first ' : ''}${formatCount(isomerCount, 'isomer')}`];
}

function createSection(interpretation: Interpretation, hasAlternatives: boolean): TileSection<Choice> {
  const { notation, candidates, isTruncated } = interpretation;
  const formula = formatMolecularFormula(interpretation.formula);
  const isProminent = candidates.length === 1;
  const source = hasAlternatives ? [NOTATION_NAMES[notation]] : [];
  return {
    title: formula,
    detail: [...source, formatMolarMass(interpretation.formula), ...describeCount(interpretation)].join(' · '),
    minTileWidth: isProminent ? Infinity : MIN_TILE_WIDTH,
    note: isTruncated ? 'The list is cut here. For another isomer, type its SMILES string or draw it.' : undefined,
    items: candidates.map((candidate) => ({
      candidate,
      isProminent,
      title: candidate.name ?? (isProminent ? formula : candidate.smiles),
      projectName: candidate.name ?? (isProminent ? formula : `${formula} (${candidate.smiles})`),
    })),
  };
}

export function GeneratorView({ text, onTextChange, onCreate }: GeneratorViewProps): ReactElement {
  const { outcome, retry } = useGenerator(text);
  const { isBuilding, failure, buildCandidate, cancelBuild } = useCandidateBuild();
  const interpretations = outcome?.interpretations ?? [];
  const error = outcome?.text === text ? outcome.error : null;

  async function buildChoice({ candidate, projectName }: Choice): Promise<void> {
    const structure = await buildCandidate(candidate);
    if (structure) onCreate({ name: projectName, source: 'generator', structure });
  }

  function renderEmptyContent(): ReactElement | null {
    if (text.trim() === '') return <GeneratorExamples onSelect={onTextChange} />;
    return error === null ? <LoadingState label="Finding molecules…" /> : null;
  }

  if (isBuilding) return <LoadingState label="Building in 3D…" onCancel={cancelBuild} />;
  return (
    <TileList
      sections={interpretations.map((interpretation) => createSection(interpretation, interpretations.length > 1))}
      renderTile={(choice, width) => (
        <CandidateTile
          key={choice.candidate.smiles}
          {...choice}
          width={width}
          onPress={() => void buildChoice(choice)}
        />
      )}
      header={
        <>
          <TextField
            label="Formula or SMILES"
            placeholder="Such as C4H10O or CCO"
            value={text}
            onChange={onTextChange}
            onSubmitEditing={retry}
            error={error === null ? null : getErrorText(error)}
            autoCapitalize="none"
            autoComplete="off"
            spellCheck={false}
            smartInsertDelete={false}
          />
          <FaultExcerpt text={text} error={error} />
          {failure && interpretations.some(({ candidates }) => candidates.includes(failure.candidate)) && (
            <Notice tone="error" message={getErrorText(failure.error)} />
          )}
        </>
      }
      scrollResetKey={outcome?.text ?? ''}
      emptyContent={renderEmptyContent()}
    />
  );
}
