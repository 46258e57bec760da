import { useColors } from '../../theme';
import { Column } from '../ui';
import { AppLogo } from './AppLogo';

/** Continues the native launch screen while the stored data loads. */
export function LaunchScreen() {
  const colors = useColors();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Opening Doorby"
      isFlexible
      align="center"
      justify="center"
      style={{ backgroundColor: colors.screen }}
    >
      <AppLogo size={88} />
    </Column>
  );
}
