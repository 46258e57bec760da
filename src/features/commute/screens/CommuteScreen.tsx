import { StackActions } from '@react-navigation/native';
import { useMemo } from 'react';
import { useServices } from '../../../contexts';
import { listRecentDestinations } from '../../../core/history/recentInput';
import { normalizeDestinationLabel } from '../../../core/input/destinationLabel';
import type { CommuteSelection } from '../../../core/types';
import { useRecentEvents, useSystemPageOpener } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useCommuteMinutes } from '../hooks/useCommuteMinutes';
import { useRouteForm } from '../hooks/useRouteForm';
import { CommuteScreenView } from './CommuteScreen.view';

export function CommuteScreen({ navigation, route }: ScreenProps<'Commute'>) {
  const { device } = useServices();
  const openSystemPage = useSystemPageOpener();
  const recentEvents = useRecentEvents();
  const recentDestinations = useMemo(
    () => listRecentDestinations(recentEvents),
    [recentEvents],
  );
  const { destinationLabel, travelMode } = route.params;
  const form = useRouteForm(destinationLabel ?? '');
  const resolvedRoute = form.lookup.status === 'resolved' ? form.lookup : null;
  const minutes = useCommuteMinutes(
    resolvedRoute?.distanceKm ?? null,
    travelMode ?? recentDestinations.at(0)?.travelMode ?? 'drive',
  );

  function returnSelection(commuteSelection: CommuteSelection) {
    navigation.dispatch(
      StackActions.popTo('EventEditor', { commuteSelection }, { merge: true }),
    );
  }

  function handleUse(commuteMin: number) {
    // A match that is too far away to use is probably the wrong place.
    const label =
      resolvedRoute && !minutes.isTooFar
        ? resolvedRoute.destination.label
        : form.input.destination.text;
    returnSelection({
      commuteMin,
      destinationLabel: normalizeDestinationLabel(label),
      travelMode: minutes.mode,
    });
  }

  return (
    <CommuteScreenView
      form={form}
      minutes={minutes}
      recentDestinations={recentDestinations}
      regionCode={device.getRegionCode()}
      onUse={handleUse}
      onSelectRecent={returnSelection}
      onOpenSettings={() => openSystemPage(() => device.openAppSettings())}
      onBack={navigation.goBack}
    />
  );
}
