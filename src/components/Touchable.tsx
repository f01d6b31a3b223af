import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

/** The base of every control: a button that dims while pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, { opacity: pressed ? PRESSED_OPACITY : restingOpacity }]}
      {...pressableProps}
    />
  );
}
