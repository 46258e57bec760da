import { FlatList } from 'react-native';
import {
  AppBar,
  ScreenLayout,
  StatusMessage,
  TitledSection,
} from '../../../components/common';
import { AppButton, Column, Panel, RowPanel } from '../../../components/ui';
import { faListCheck, faPlus } from '../../../components/ui/icons';
import type { Routine } from '../../../core/types';
import { PremiumRoutineRow } from '../components/PremiumRoutineRow';
import { RoutineCard } from '../components/RoutineCard';
import type { RoutineCommands } from '../hooks/useRoutineCommands';
import { styles } from './RoutineListScreen.styles';

interface RoutineListScreenViewProps {
  routines: Routine[];
  premiumRoutines: Routine[];
  commands: RoutineCommands;
  onCreate(): void;
  onBack(): void;
}

export function RoutineListScreenView({
  routines,
  premiumRoutines,
  commands,
  onCreate,
  onBack,
}: RoutineListScreenViewProps) {
  return (
    <ScreenLayout
      appBar={<AppBar title="Routines" onBack={onBack} />}
      footer={
        <AppButton label="New routine" icon={faPlus} onPress={onCreate} />
      }
    >
      <FlatList
        data={routines}
        renderItem={({ item }) => (
          <Column style={styles.item}>
            <RoutineCard routine={item} commands={commands} />
          </Column>
        )}
        ListHeaderComponent={<TitledSection title="Yours" />}
        ListEmptyComponent={
          <Panel style={styles.item}>
            <StatusMessage
              icon={faListCheck}
              title="No routines yet"
              message="List your usual tasks once, then plan them in a tap."
            />
          </Panel>
        }
        ListFooterComponent={
          <TitledSection title="Premium pack">
            <RowPanel>
              {premiumRoutines.map(routine => (
                <PremiumRoutineRow
                  key={routine.id}
                  routine={routine}
                  commands={commands}
                />
              ))}
            </RowPanel>
          </TitledSection>
        }
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </ScreenLayout>
  );
}
