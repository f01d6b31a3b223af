import type { PropsWithChildren } from 'react';
import { Column } from './layout';
import { Text } from './Text';

/** A small heading above a control or a group of rows. */
export function Field({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Column $gap={8}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
    </Column>
  );
}
