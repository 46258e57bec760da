import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Row } from '../ui';

interface TitledSectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function TitledSection({ title, action, children }: TitledSectionProps) {
  return (
    <View>
      <Row justify="space-between" canWrap style={styles.header}>
        <AppText
          role="heading"
          variant="caption"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  title: { paddingVertical: 6 },
  // The action's touch target is taller than the header.
  action: { marginVertical: -7 },
});
