import { useEffect } from 'react';
import { useServices } from './AppContext';

let activeCallerCount = 0;

/** Keeps the screen on while `isActive` is true for any caller. */
export function useKeepAwake(isActive: boolean): void {
  const { device } = useServices();
  useEffect(() => {
    if (!isActive) return undefined;
    if (++activeCallerCount === 1) device.setKeepAwake(true);
    return () => {
      if (--activeCallerCount === 0) device.setKeepAwake(false);
    };
  }, [device, isActive]);
}
