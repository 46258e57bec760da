import { useRef } from 'react';
import type { TextInput } from 'react-native';
import {
  AppBar,
  ScreenLayout,
  ScreenScrollView,
} from '../../../components/common';
import { AppButton } from '../../../components/ui';
import type { RecentDestination } from '../../../core/history/recentInput';
import {
  LookupOutcome,
  type LookupOutcomeProps,
} from '../components/LookupOutcome';
import { ManualMinutesPanel } from '../components/ManualMinutesPanel';
import { ModeSelector } from '../components/ModeSelector';
import {
  PlaceSuggestionList,
  RecentDestinationList,
} from '../components/PlaceLists';
import { RouteFields } from '../components/RouteFields';

interface CommuteScreenViewProps extends LookupOutcomeProps {
  recentDestinations: RecentDestination[];
  onUse(commuteMin: number): void;
  onSelectRecent(destination: RecentDestination): void;
  onBack(): void;
}

export function CommuteScreenView({
  recentDestinations,
  onUse,
  onSelectRecent,
  onBack,
  ...outcomeProps
}: CommuteScreenViewProps) {
  const { form, minutes } = outcomeProps;
  const { status } = form.lookup;
  const minutesInputRef = useRef<TextInput>(null);
  const isLookingUp = status === 'locating' || status === 'geocoding';
  const showsRecents =
    recentDestinations.length > 0 && (status === 'idle' || status === 'failed');

  function handleUse() {
    if (minutes.usableMin !== null) {
      onUse(minutes.usableMin);
    }
  }

  function renderMainAction() {
    const { usableMin, typedErrorMessage } = minutes;
    if (usableMin !== null) {
      return <AppButton label={`Use ${usableMin} min`} onPress={handleUse} />;
    }
    if ((status === 'idle' || isLookingUp) && !typedErrorMessage) {
      return (
        <AppButton
          label="Estimate"
          isBusy={isLookingUp}
          onPress={form.submitForm}
        />
      );
    }
    return (
      <AppButton
        label="Enter minutes"
        onPress={() => minutesInputRef.current?.focus()}
      />
    );
  }

  return (
    <ScreenLayout
      appBar={<AppBar title="Commute" onBack={onBack} />}
      footer={renderMainAction()}
    >
      <ScreenScrollView>
        <RouteFields form={form} />
        {form.suggestions.length > 0 && (
          <PlaceSuggestionList
            places={form.suggestions}
            onSelect={form.selectSuggestion}
          />
        )}
        <ModeSelector minutes={minutes} />
        {(status !== 'idle' || !showsRecents) && (
          <LookupOutcome {...outcomeProps} />
        )}
        <ManualMinutesPanel
          minutes={minutes}
          inputRef={minutesInputRef}
          onSubmit={handleUse}
        />
        {showsRecents && (
          <RecentDestinationList
            destinations={recentDestinations}
            onSelect={onSelectRecent}
          />
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
