import type { ViewProps } from 'react-native';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props with which a screen reader steps a drawn control forwards and backwards. */
export function getAdjustableProps(label: string, onStep: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    accessibilityActions: ADJUSTMENT_ACTIONS,
    onAccessibilityAction: event => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
