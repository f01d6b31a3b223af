import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Row } from './layout';
import { Text } from './Text';

/** A label with its controls at the trailing edge. They wrap below it when the row is too narrow. */
export function SettingRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Container $gap={8}>
      <Text>{label}</Text>
      <Controls $gap={8} $justify="flex-end">
        {children}
      </Controls>
    </Container>
  );
}

const Container = styled(Row)`
  flex-wrap: wrap;
  align-content: center;
  min-height: 38px;
`;

const Controls = styled(Row)`
  flex-grow: 1;
`;
