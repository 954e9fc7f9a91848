import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../src/data/error-text';
import type { JobProgress } from '../../src/utils/jobs/types';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { describeFailure, type ErrorStateProps } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { LoadingState } from '../common/LoadingState';
import type { LabeledAction } from '../common/Notice';

/** The part of a `ToolJob` that does not depend on which job it is. */
export interface JobStatusSource {
  readonly state:
    | { readonly status: 'idle' | 'cancelled' | 'done' }
    | { readonly status: 'running'; readonly progress: JobProgress | null }
    | { readonly status: 'failed'; readonly error: unknown };
  readonly hasFieldError: boolean;
  readonly retryJob: () => void;
  readonly cancelJob: () => void;
}

interface CardMessageProps {
  readonly icon?: string;
  readonly title: string;
  readonly message: string;
  readonly action?: LabeledAction;
}

/** Takes the place of a figure. */
export function CardMessage({ icon = ICONS.info, title, message, action }: CardMessageProps): ReactElement {
  return (
    <View role="status" style={styles.message}>
      <Icon path={icon} size={26} color="secondaryText" />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} variant="tonal" isCompact style={styles.action} />}
    </View>
  );
}

export function FailureMessage(props: ErrorStateProps): ReactElement {
  return <CardMessage {...describeFailure(props)} />;
}

/** What a tool shows while it has no result. */
export function JobStatus({ job }: { job: JobStatusSource }): ReactElement {
  const { state, retryJob } = job;
  if (job.hasFieldError) {
    const message =
      state.status === 'failed' ? getErrorText(state.error) : 'The result returns once its value is usable.';
    return <CardMessage title="Check the marked field" message={message} />;
  }
  if (state.status === 'failed') return <FailureMessage title="No result" error={state.error} onRetry={retryJob} />;
  if (state.status === 'cancelled') {
    return (
      <CardMessage
        title="Cancelled"
        message="Change a parameter, or run it again."
        action={{ label: 'Run again', onPress: retryJob }}
      />
    );
  }
  const isRunning = state.status === 'running';
  return (
    <LoadingState
      label="Calculating…"
      fraction={isRunning ? state.progress?.fraction : null}
      onCancel={isRunning ? job.cancelJob : undefined}
    />
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, padding: 16, alignItems: 'center', justifyContent: 'center', gap: 4 },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: 8 },
});
