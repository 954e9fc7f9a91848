import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import type { AnalysisTool } from '../../src/data/analysis/tool-settings';
import { Chip, ChipRow } from '../common/Chip';
import { ANALYSIS_TOOLS, TOOL_NAMES } from './tools';

interface ToolChipsProps {
  readonly tool: AnalysisTool;
  readonly onChange: (tool: AnalysisTool) => void;
}

/** Keeps the selected chip in sight, also when a saved result or the kind of project selects it. */
export function ToolChips({ tool, onChange }: ToolChipsProps): ReactElement {
  const rowRef = useRef<ScrollView>(null);
  const isNearEnd = ANALYSIS_TOOLS.indexOf(tool) > ANALYSIS_TOOLS.length / 2;
  const revealSelection = useCallback(() => {
    if (isNearEnd) rowRef.current?.scrollToEnd({ animated: false });
    else rowRef.current?.scrollTo({ x: 0, animated: false });
  }, [isNearEnd]);
  useEffect(revealSelection, [revealSelection, tool]);
  return (
    <ChipRow ref={rowRef} onLayout={revealSelection} onContentSizeChange={revealSelection}>
      {ANALYSIS_TOOLS.map((name) => (
        <Chip key={name} label={TOOL_NAMES[name]} isSelected={name === tool} onPress={() => onChange(name)} />
      ))}
    </ChipRow>
  );
}
