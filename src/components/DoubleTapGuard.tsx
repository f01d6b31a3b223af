import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The longest interval between the two taps of a double tap, on both systems. */
const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap does not press a
 * control that the first tap put under the finger. Render it as the last child.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
