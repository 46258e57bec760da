import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../../contexts';

export function useKeepAwake(isEnabled: boolean): void {
  const { device } = useServices();
  useFocusEffect(
    useCallback(() => {
      device.setKeepAwake(isEnabled);
      return () => device.setKeepAwake(false);
    }, [device, isEnabled]),
  );
}
