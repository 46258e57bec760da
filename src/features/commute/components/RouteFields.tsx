import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  IconButton,
  IconTile,
  LabeledInput,
  Row,
  RowPanel,
  TextButton,
  type IconDefinition,
} from '../../../components/ui';
import {
  faHouse,
  faLocationCrosshairs,
  faLocationDot,
} from '../../../components/ui/icons';
import { useIsLargeText } from '../../../theme';
import type { RouteForm } from '../hooks/useRouteForm';

interface FieldRowProps {
  icon: IconDefinition;
  action?: ReactNode;
  children: ReactNode;
}

function FieldRow({ icon, action, children }: FieldRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="m" style={styles.row}>
      {!isLargeText && <IconTile icon={icon} />}
      <Column isFlexible>{children}</Column>
      {action}
    </Row>
  );
}

export function RouteFields({ form }: { form: RouteForm }) {
  const { origin, destination } = form.input;
  const inputProps = {
    placeholder: 'Address, city or airport',
    returnKeyType: 'search',
    submitBehavior: 'submit',
    autoCorrect: false,
    onSubmitEditing: form.submitForm,
  } as const;
  return (
    <RowPanel>
      {origin ? (
        <FieldRow
          icon={faHouse}
          action={
            <IconButton
              icon={faLocationCrosshairs}
              color="accent"
              label="Start from current location"
              onPress={form.toggleTypedOrigin}
            />
          }
        >
          <LabeledInput
            ref={form.originRef}
            label="From"
            value={origin.text}
            autoFocus={form.editedField === 'origin'}
            onChangeText={text => form.changeText('origin', text)}
            {...inputProps}
            placeholder="Your address"
          />
        </FieldRow>
      ) : (
        <FieldRow
          icon={faLocationCrosshairs}
          action={
            <TextButton label="Change" onPress={form.toggleTypedOrigin} />
          }
        >
          <AppText variant="detail" color="textSecondary">
            From
          </AppText>
          <AppText variant="label">Current location</AppText>
        </FieldRow>
      )}
      <FieldRow icon={faLocationDot}>
        <LabeledInput
          ref={form.destinationRef}
          label="Destination"
          value={destination.text}
          onChangeText={text => form.changeText('destination', text)}
          {...inputProps}
        />
      </FieldRow>
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64 },
});
