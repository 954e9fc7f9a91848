import { useCallback, useState } from 'react';

import { getFieldErrorText } from '../data/error-text/analysis-errors';
import { isParameterRefusal, type ParameterName } from '../utils/analysis/parameter-limits';
import type { InputOf, JobName, ResultOf } from '../utils/jobs/registry';
import { useJobResult, type JobResult } from './useComputeJob';

/** What the fields of a tool share. */
export interface ParameterForm {
  /** Records whether the text typed in a field is a usable value. It keeps its identity. */
  readonly setFieldValidity: (fieldLabel: string, isValid: boolean) => void;
  /** Returns why the job refused the parameter, or null. */
  readonly getRefusal: (field: ParameterName) => string | null;
}

export interface ToolJob<Name extends JobName> extends JobResult<Name> {
  /** Null unless it belongs to the values that the fields show. */
  readonly result: ResultOf<Name> | null;
  /** Whether a field shows an error. */
  readonly hasFieldError: boolean;
  readonly form: ParameterForm;
}

/** Runs the job of an analysis tool whenever the memoized `input` changes, unless `savedResult` is shown. */
export function useToolJob<Name extends JobName>(
  name: Name,
  input: InputOf<Name> | null,
  savedResult: ResultOf<Name> | undefined,
): ToolJob<Name> {
  const job = useJobResult(name, savedResult ? null : input);
  const [invalidLabels, setInvalidLabels] = useState<readonly string[]>([]);
  const setFieldValidity = useCallback((fieldLabel: string, isValid: boolean) => {
    setInvalidLabels((labels) => {
      if (labels.includes(fieldLabel) !== isValid) return labels;
      return isValid ? labels.filter((label) => label !== fieldLabel) : [...labels, fieldLabel];
    });
  }, []);

  const { state } = job;
  const refusal = state.status === 'failed' && isParameterRefusal(state.error) ? state.error : null;
  const hasFieldError = invalidLabels.length > 0 || refusal !== null;
  const result = savedResult ?? (state.status === 'done' ? state.result : null);
  return {
    ...job,
    result: hasFieldError ? null : result,
    hasFieldError,
    form: {
      setFieldValidity,
      getRefusal: (field) => (refusal?.details.field === field ? getFieldErrorText(refusal) : null),
    },
  };
}
