import { ProgressMessage, StatusMessage } from '../../../components/common';
import { Panel } from '../../../components/ui';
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
        <Panel>
          <StatusMessage
            icon={faRoute}
            title="Where to?"
            message="Type a destination to see how long it takes."
          />
        </Panel>
      );
    case 'locating':
      return (
        <Panel>
          <ProgressMessage message="Finding your location…" />
        </Panel>
      );
    case 'geocoding':
      return (
        <Panel>
          <ProgressMessage message="Looking that up…" />
        </Panel>
      );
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
        <Panel>
          <EstimateSummary
            route={lookup}
            minutes={minutes}
            regionCode={regionCode}
          />
        </Panel>
      );
  }
}
