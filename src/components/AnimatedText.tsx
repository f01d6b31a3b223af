import { TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '../theme/metrics';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/**
 * A headline that changes on the UI thread. It takes the width of its parent, and is hidden from
 * screen readers. A text input is the only native text view whose content is a prop.
 */
export function AnimatedText({ text }: { text: DerivedValue<string> }) {
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));
  return (
    <Container aria-hidden>
      <Input
        readOnly
        focusable={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        animatedProps={animatedProps}
      />
    </Container>
  );
}

const Container = styled.View`
  pointer-events: none;
`;

const Input = styled(AnimatedInput)`
  width: 100%;
  padding: 0;
  font-family: ${FONT_FAMILIES.semibold};
  font-size: ${TEXT_VARIANTS.headline.fontSize}px;
  font-variant: tabular-nums;
  color: ${({ theme }) => theme.colors.textPrimary};
`;
