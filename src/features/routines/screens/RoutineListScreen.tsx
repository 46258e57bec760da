import { useStoreValue } from '../../../contexts';
import { PREMIUM_ROUTINES } from '../../../data/premiumRoutines';
import type { ScreenProps } from '../../../navigation/types';
import { createId } from '../../../utils/createId';
import { useRoutineCommands } from '../hooks/useRoutineCommands';
import { RoutineListScreenView } from './RoutineListScreen.view';

export function RoutineListScreen({ navigation }: ScreenProps<'RoutineList'>) {
  const routines = useStoreValue(state => state.routines);
  const commands = useRoutineCommands();

  function handleCreate() {
    navigation.navigate('RoutineEditor', {
      draft: { id: createId(), name: '', tasks: [] },
    });
  }

  return (
    <RoutineListScreenView
      routines={routines}
      premiumRoutines={PREMIUM_ROUTINES}
      commands={commands}
      onCreate={handleCreate}
      onBack={navigation.goBack}
    />
  );
}
