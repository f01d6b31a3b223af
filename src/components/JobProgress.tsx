import { useFormatters } from '../i18n/formatters';
import { Column, Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** A progress bar under its percentage and `label`. */
export function JobProgress({ label, fraction }: { label: string; fraction: number }) {
  const { formatPercent } = useFormatters();
  return (
    <Column $gap={8}>
      <Row $gap={8} $justify="space-between">
        <Text weight="semibold" isTabular>
          {formatPercent(fraction * 100)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {label}
        </Text>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}
