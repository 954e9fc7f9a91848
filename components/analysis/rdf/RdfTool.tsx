import { useMemo, type ReactElement } from 'react';

import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import { useToolJob } from '../../../src/hooks/useToolJob';
import { JobStatus } from '../JobStatus';
import { RdfView } from './RdfView';

export function RdfTool({ session }: { session: ToolSession<'rdf'> }): ReactElement {
  const { parameters } = session;
  const { structure } = session.document;
  const input = useMemo(() => ({ structure, parameters }), [structure, parameters]);
  const job = useToolJob('computeRdf', input, session.savedResult?.result);
  return <RdfView session={session} form={job.form} histogram={job.result} status={<JobStatus job={job} />} />;
}
