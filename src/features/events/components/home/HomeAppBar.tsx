import { StyleSheet } from 'react-native';
import { AppLogo } from '../../../../components/common';
import { AppButton, AppText, IconButton, Row } from '../../../../components/ui';
import {
  faCalendarDays,
  faGear,
  faListCheck,
} from '../../../../components/ui/icons';
import {
  APP_BAR_MAX_FONT_SCALE,
  SPACING,
  useIsLargeText,
} from '../../../../theme';

export interface HomeAppBarProps {
  isCalendarSynced: boolean;
  onOpenScreen(
    routeName: 'Templates' | 'RoutineList' | 'CalendarImport' | 'Settings',
  ): void;
}

export function HomeAppBar({
  isCalendarSynced,
  onOpenScreen,
}: HomeAppBarProps) {
  const canFitLabel = !useIsLargeText() && !isCalendarSynced;
  const routinesProps = {
    label: 'Routines',
    icon: faListCheck,
    onPress: () => onOpenScreen('RoutineList'),
  };
  return (
    <Row isFlexible gap="xs">
      <Row isFlexible gap="s" style={styles.brand}>
        <AppLogo size={28} />
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={APP_BAR_MAX_FONT_SCALE}
        >
          Doorby
        </AppText>
      </Row>
      {isCalendarSynced && (
        <IconButton
          icon={faCalendarDays}
          label="Import from calendar"
          onPress={() => onOpenScreen('CalendarImport')}
        />
      )}
      {canFitLabel ? (
        <AppButton variant="secondary" size="small" {...routinesProps} />
      ) : (
        <IconButton {...routinesProps} />
      )}
      <IconButton
        icon={faGear}
        label="Settings"
        onPress={() => onOpenScreen('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  brand: { paddingLeft: SPACING.s },
});
