import { StyleSheet } from 'react-native';
import { TitledSection } from '../../../../components/common';
import { Panel, Row, ValueChip } from '../../../../components/ui';
import { REMINDER_LEAD_OPTIONS_MIN } from '../../../../core/input/limits';
import type { ReminderLeadMin } from '../../../../core/types';
import { SPACING } from '../../../../theme';

interface ReminderSectionProps {
  leadMin: ReminderLeadMin;
  onChange(leadMin: ReminderLeadMin): void;
}

export function ReminderSection({ leadMin, onChange }: ReminderSectionProps) {
  return (
    <TitledSection title="Remind me">
      <Panel style={styles.panel}>
        <Row role="radiogroup" gap="xs" canWrap>
          {REMINDER_LEAD_OPTIONS_MIN.map(optionMin => (
            <ValueChip
              key={optionMin}
              role="radio"
              text={optionMin === 0 ? 'At start' : `${optionMin} min early`}
              isChecked={optionMin === leadMin}
              onPress={() => onChange(optionMin)}
              style={styles.option}
            />
          ))}
        </Row>
      </Panel>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.s, paddingVertical: SPACING.s },
  option: { flexGrow: 1, paddingHorizontal: 6 },
});
