import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldMessage } from './FieldMessage';

interface LabeledInputProps extends AppTextInputProps {
  errorMessage?: string;
}

export function LabeledInput({
  errorMessage,
  ...inputProps
}: LabeledInputProps) {
  return (
    <View style={styles.container}>
      <AppText
        variant="detail"
        color={errorMessage ? 'red' : 'textSecondary'}
        aria-hidden
      >
        {inputProps.label}
      </AppText>
      <AppTextInput {...inputProps} style={styles.input} />
      <FieldMessage message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.m },
  // The input's touch target extends over the label.
  input: { marginTop: -10 },
});
