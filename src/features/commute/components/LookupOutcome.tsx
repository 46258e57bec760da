import { ProgressMessage, StatusMessage } from '../../../components/common';
import { faRoute } from '../../../components/ui/icons';
import type { CommuteMinutes } from '../hooks/useCommuteMinutes';
import type { RouteForm } from '../hooks/useRouteForm';
import { EstimateSummary } from './EstimateSummary';
import { LookupFailureMessage } from './LookupFailureMessage';

export interface LookupOutcomeProps {
  form: RouteForm;
  minutes: CommuteMinutes;
  regionCode: string;
  onOpenSettings(): void;
}

export function LookupOutcome({
  form,
  minutes,
  regionCode,
  onOpenSettings,
}: LookupOutcomeProps) {
  const { lookup } = form;
  switch (lookup.status) {
    case 'idle':
      return (
        <StatusMessage
          icon={faRoute}
          title="Where to?"
          message="Type where you're going to see the minutes for each way of getting there."
        />
      );
    case 'locating':
      return <ProgressMessage message="Finding your location…" />;
    case 'geocoding':
      return <ProgressMessage message="Looking that up…" />;
    case 'failed':
      return (
        <LookupFailureMessage
          failure={lookup.failure}
          onRetry={form.submitForm}
          onOpenSettings={onOpenSettings}
        />
      );
    case 'resolved':
      return (
        <EstimateSummary
          route={lookup}
          minutes={minutes}
          regionCode={regionCode}
        />
      );
  }
}
