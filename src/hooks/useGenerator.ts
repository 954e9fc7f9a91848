import { useEffect, useState } from 'react';

import { useServices } from '../../context/services';
import { listKnownMolecules } from '../data/known-molecules';
import type { Interpretation } from '../utils/molecule/generator/types';

export interface GeneratorOutcome {
  /** The text that the outcome belongs to. */
  readonly text: string;
  readonly interpretations: readonly Interpretation[];
  /** Null if there are interpretations. */
  readonly error: unknown;
}

const DEBOUNCE_MS = 180;
/** From the last keystroke. After this the previous outcome gives way to the loading state. */
const STALE_OUTCOME_TIMEOUT_MS = 400;

/** The latest outcome, which stays briefly while the next one is computed, so that the preview does not blink. */
export function useGenerator(text: string): { outcome: GeneratorOutcome | null; retry: () => void } {
  const { compute } = useServices();
  const [outcome, setOutcome] = useState<GeneratorOutcome | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const isBlank = text.trim() === '';
  if (isBlank && outcome) setOutcome(null);

  useEffect(() => {
    if (isBlank) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const staleTimer = setTimeout(() => setOutcome(null), STALE_OUTCOME_TIMEOUT_MS);
    const debounceTimer = setTimeout(async () => {
      const input = { text, knownMolecules: listKnownMolecules() };
      const result = await compute.runJob('generateMolecules', input, { signal }).then(
        (interpretations) => ({ interpretations, error: null }),
        (error: unknown) => ({ interpretations: [], error }),
      );
      clearTimeout(staleTimer);
      if (!signal.aborted) setOutcome({ text, ...result });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(debounceTimer);
      clearTimeout(staleTimer);
      controller.abort();
    };
  }, [compute, text, isBlank, retryCount]);

  return { outcome, retry: () => setRetryCount(retryCount + 1) };
}
