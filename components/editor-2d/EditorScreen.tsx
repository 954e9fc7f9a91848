import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../../context/theme';
import { getErrorText } from '../../src/data/error-text';
import { useDrawingBuild } from '../../src/hooks/useDrawingBuild';
import { useDrawingEditor } from '../../src/hooks/useDrawingEditor';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { formatMolarMass, formatMolecularFormula } from '../../src/utils/molecule/generator/formula-text';
import { Button, IconButton } from '../common/Button';
import { ConfirmDialog } from '../common/Dialog';
import { ICONS } from '../common/icons';
import { LoadingState } from '../common/LoadingState';
import { DetailHeader, navigateBack, Screen } from '../common/Screen';
import { CanvasOverlay, describeValenceErrors } from './CanvasOverlay';
import { DrawingToolbar, ToolOptionBar } from './DrawingToolbar';
import { EditorCanvas } from './EditorCanvas';
import { ElementBar } from './ElementBar';
import { SINGLE_BOND_OPTION } from './tool-groups';

/** On iOS, a stroke to the right would otherwise start the swipe that goes back. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export function EditorScreen(): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const [option, setOption] = useState(SINGLE_BOND_OPTION);
  const [element, setElement] = useState('C');
  const [isConfirmingBuild, setIsConfirmingBuild] = useState(false);
  const { history, page, runCommand } = useDrawingEditor(option.tool, element);
  const { drawing, summary } = history.present;
  const { isBuilding, error, startBuild, cancelBuild, pendingExit } = useDrawingBuild(drawing);
  const isEmpty = drawing.atoms.length === 0;

  function selectElement(symbol: string): void {
    setElement(symbol);
    setOption(SINGLE_BOND_OPTION);
  }

  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <DetailHeader
        title={isEmpty ? 'Draw' : formatMolecularFormula(summary)}
        subtitle={isEmpty ? 'New molecule' : formatMolarMass(summary)}
        leading={<IconButton label="Close editor" icon={ICONS.close} onPress={navigateBack} />}
      >
        <IconButton
          label="Undo"
          icon={ICONS.undo}
          isDisabled={isBuilding || history.past.length === 0}
          onPress={() => runCommand('undo')}
        />
        <IconButton
          label="Redo"
          icon={ICONS.redo}
          isDisabled={isBuilding || history.future.length === 0}
          onPress={() => runCommand('redo')}
        />
        <Button
          label="To 3D"
          isCompact
          isDisabled={isEmpty || isBuilding}
          onPress={summary.valenceErrorCount > 0 ? () => setIsConfirmingBuild(true) : startBuild}
        />
      </DetailHeader>
      <EditorCanvas page={page}>
        <CanvasOverlay
          summary={isEmpty ? null : summary}
          hint={option.getHint(element)}
          errorText={error === null ? null : getErrorText(error)}
          onTidy={() => runCommand('tidy')}
          onFit={() => runCommand('fit')}
          onClear={() => runCommand('clear')}
        >
          <ToolOptionBar selectedOption={option} onSelect={setOption} />
        </CanvasOverlay>
        {isBuilding && (
          <View style={[StyleSheet.absoluteFill, styles.progress]}>
            <LoadingState label="Building in 3D…" onCancel={cancelBuild} />
          </View>
        )}
      </EditorCanvas>
      <View style={[styles.bars, isWide && styles.wideBars]}>
        <ElementBar
          selectedSymbol={option.tool.kind === 'bond' ? element : null}
          onSelect={selectElement}
          style={isWide && styles.wideBar}
        />
        <DrawingToolbar selectedOption={option} onSelect={setOption} style={isWide && styles.wideBar} />
      </View>
      {isConfirmingBuild && (
        <ConfirmDialog
          title="Build it anyway?"
          message={`${describeValenceErrors(summary.valenceErrorCount)} The 3D structure will have them too.`}
          confirmLabel="Build"
          cancelLabel="Keep drawing"
          onConfirm={startBuild}
          onClose={() => setIsConfirmingBuild(false)}
        />
      )}
      {pendingExit && (
        <ConfirmDialog
          title="Discard this drawing?"
          message="It is not saved until you choose To 3D."
          confirmLabel="Discard"
          cancelLabel="Keep drawing"
          isDestructive
          onConfirm={pendingExit.confirm}
          onClose={pendingExit.dismiss}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bars: { paddingHorizontal: 10, paddingVertical: 8, gap: 8 },
  wideBars: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  wideBar: { flex: 1, maxWidth: 420 },
  progress: { backgroundColor: colors.background },
}));
