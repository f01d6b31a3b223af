import styled from 'styled-components/native';
import { getTint } from '../theme/themes';
import { Column, Row } from './layout';
import { Text } from './Text';

/** Numbered instructions. */
export function StepList({ steps }: { steps: string[] }) {
  return (
    <Column $gap={12}>
      {steps.map((step, index) => (
        <Row key={step} $gap={12}>
          <StepNumber>
            <Text variant="label" color="accent">
              {index + 1}
            </Text>
          </StepNumber>
          <Text weight="regular">{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

const StepNumber = styled.View`
  width: 28px;
  height: 28px;
  border-radius: 14px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => getTint(theme, 'accent')};
`;
