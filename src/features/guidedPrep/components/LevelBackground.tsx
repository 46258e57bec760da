import { Column } from '../../../components/ui';
import type { CountdownLevel } from '../../../core/guidedPrep/countdown';
import { useColors } from '../../../theme';
import { LevelCrossFade } from './LevelCrossFade';

export function LevelBackground({ level }: { level: CountdownLevel }) {
  const colors = useColors();
  return (
    <LevelCrossFade
      level={level}
      renderLayer={hue => (
        <Column
          isFlexible
          style={{ backgroundColor: colors[`${hue}Background`] }}
        />
      )}
    />
  );
}
