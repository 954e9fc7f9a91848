import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hashSource } from '../../src/data/analysis/saved-result';
import type { AnalysisTool } from '../../src/data/analysis/tool-settings';
import type { ToolSession } from '../../src/hooks/useAnalysisSessions';
import { useSavedResultActions, useSavedResultList } from '../../src/hooks/useSavedResults';
import { Button, IconButton } from '../common/Button';
import { ICONS } from '../common/icons';
import { showToast } from '../common/toast';
import type { ResultReport } from './result-report';
import { ResultExportPanel } from './ResultExportPanel';

interface ResultActionsProps<Tool extends AnalysisTool> {
  readonly session: ToolSession<Tool>;
  readonly report: ResultReport<Tool> | null;
}

interface LastSave {
  readonly id: string;
  readonly result: object;
  readonly display: object;
}

export function ResultActions<Tool extends AnalysisTool>({ session, report }: ResultActionsProps<Tool>): ReactElement {
  const { document, tool, parameters, display, savedResult } = session;
  const { saveResult } = useSavedResultActions(document.project.id);
  const savedResults = useSavedResultList(document.project.id).data;
  const [lastSave, setLastSave] = useState<LastSave | null>(savedResult && { ...savedResult, ...savedResult.settings });
  const [isExportOpen, setIsExportOpen] = useState(false);
  // A ref, since the second tap of a double tap can come before the next render.
  const isSavingRef = useRef(false);
  const isSaved =
    lastSave !== null &&
    lastSave.result === report?.result &&
    lastSave.display === display &&
    (savedResults?.some(({ id }) => id === lastSave.id) ?? true);

  async function saveReport(): Promise<void> {
    if (!report || isSavingRef.current) return;
    isSavingRef.current = true;
    const { result, description } = report;
    const sourceHash = savedResult?.sourceHash ?? hashSource(document, tool);
    try {
      const id = await saveResult({ tool, description, sourceHash, settings: { parameters, display }, result });
      setLastSave({ id, result, display });
    } catch {
      showToast('Could not save', 'error');
    }
    isSavingRef.current = false;
  }

  return (
    <View style={styles.row}>
      <Button
        label={isSaved ? 'Saved to project' : 'Save to project'}
        variant={isSaved ? 'neutral' : 'tonal'}
        icon={isSaved ? ICONS.check : undefined}
        isDisabled={!report}
        onPress={() => (isSaved ? showToast('This result is under “Saved results”, at the top.') : void saveReport())}
        style={styles.save}
      />
      <IconButton
        label="Export result"
        icon={ICONS.export}
        variant="neutral"
        isDisabled={!report}
        onPress={() => setIsExportOpen(true)}
        style={styles.export}
      />
      {isExportOpen && report && (
        <ResultExportPanel projectName={document.project.name} report={report} onClose={() => setIsExportOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  save: { flex: 1, minHeight: 46 },
  export: { width: 46, height: 46 },
});
