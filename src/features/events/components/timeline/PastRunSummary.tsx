import { RunSummary } from '../../../../components/common';
import type { PrepEvent } from '../../../../core/types';
import { useRunSummary } from '../../../../hooks';

export function PastRunSummary({ event }: { event: PrepEvent }) {
  const summaryProps = useRunSummary(event);
  return <RunSummary {...summaryProps} />;
}
