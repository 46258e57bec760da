import { StatusMessage } from '../../../../components/common';
import { Panel } from '../../../../components/ui';
import { faMugHot } from '../../../../components/ui/icons';

/** Replaces the banner when only past events exist. */
export function NothingPlannedPanel() {
  return (
    <Panel>
      <StatusMessage
        icon={faMugHot}
        title="Nothing planned"
        message="Add an event, or open a past one to plan it again."
      />
    </Panel>
  );
}
