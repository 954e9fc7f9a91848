import { useState } from 'react';

import type { SavedResult } from '../data/analysis/saved-result';
import {
  DEFAULT_SETTINGS,
  type AnalysisTool,
  type SettingsByTool,
  type ToolResult,
  type ToolSettings,
} from '../data/analysis/tool-settings';
import type { ProjectDocument } from '../data/projects/types';

/** One tool, applied to one project. */
export interface ToolSession<Tool extends AnalysisTool> extends ToolSettings<Tool> {
  readonly tool: Tool;
  readonly document: ProjectDocument;
  /** Shown in place of a calculation until a parameter changes or it is closed. */
  readonly savedResult: (Omit<SavedResult, 'result'> & { readonly result: ToolResult<Tool> }) | null;
  changeParameters(changes: Partial<ToolSettings<Tool>['parameters']>): void;
  changeDisplay(changes: Partial<ToolSettings<Tool>['display']>): void;
  closeSavedResult(): void;
}

export interface AnalysisSessions {
  /** How many times a saved result has been opened. */
  readonly openCount: number;
  getSession<Tool extends AnalysisTool>(tool: Tool): ToolSession<Tool>;
  /** Also restores its settings. */
  openSavedResult(saved: SavedResult): void;
  /** Closes the result if it is the open one. */
  forgetSavedResult(resultId: string): void;
}

/** Settings carry over to another project, so that candidates can be compared, except those of a trajectory. */
export function useAnalysisSessions(document: ProjectDocument): AnalysisSessions {
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [openResult, setOpenResult] = useState<SavedResult | null>(null);
  const [openCount, setOpenCount] = useState(0);
  const [projectId, setProjectId] = useState(document.project.id);
  if (projectId !== document.project.id) {
    setProjectId(document.project.id);
    setOpenResult(null);
    setSettings({ ...settings, traj: DEFAULT_SETTINGS.traj });
  }

  function getSession<Tool extends AnalysisTool>(tool: Tool): ToolSession<Tool> {
    const toolSettings: ToolSettings<Tool> = settings[tool];
    const changePart = (part: keyof ToolSettings<Tool>, changes: object): void =>
      setSettings((current): SettingsByTool => ({
        ...current,
        [tool]: { ...current[tool], [part]: { ...current[tool][part], ...changes } },
      }));
    const showsOpenResult = openResult?.tool === tool && openResult.settings.parameters === toolSettings.parameters;
    return {
      ...toolSettings,
      tool,
      document,
      savedResult: showsOpenResult ? openResult : null,
      changeParameters: (changes) => changePart('parameters', changes),
      changeDisplay: (changes) => changePart('display', changes),
      closeSavedResult: () => setOpenResult(null),
    };
  }

  return {
    openCount,
    getSession,
    forgetSavedResult: (resultId) => setOpenResult((current) => (current?.id === resultId ? null : current)),
    openSavedResult(saved) {
      setOpenResult(saved);
      setOpenCount((count) => count + 1);
      setSettings((current) => ({ ...current, [saved.tool]: saved.settings }));
    },
  };
}
