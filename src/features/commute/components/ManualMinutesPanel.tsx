import type { Ref } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import {
  AppTextInput,
  FieldMessage,
  ListRow,
  NUMERIC_INPUT_PROPS,
  RowPanel,
} from '../../../components/ui';
import type { CommuteMinutes } from '../hooks/useCommuteMinutes';

const INPUT_WIDTH = 80;

export function ManualMinutesPanel({
  minutes,
  inputRef,
  onSubmit,
}: {
  minutes: CommuteMinutes;
  inputRef: Ref<TextInput>;
  onSubmit(): void;
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <RowPanel>
      <View>
        <ListRow
          title="Know it already?"
          subtitle="Enter the minutes yourself"
          trailing={
            <AppTextInput
              ref={inputRef}
              label="Commute minutes"
              placeholder="min"
              hasBackground
              value={minutes.typedText}
              {...NUMERIC_INPUT_PROPS}
              onChangeText={minutes.setTypedText}
              onSubmitEditing={onSubmit}
              style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
            />
          }
        />
        <FieldMessage message={minutes.typedErrorMessage} />
      </View>
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
});
