import { SliderRow } from '../../../components/SliderRow';
import { useFormatters } from '../../../i18n/formatters';

interface PercentSliderProps {
  label: string;
  value: number;
  onChange: (percent: number) => void;
}

export function PercentSlider({ label, value, onChange }: PercentSliderProps) {
  const { formatPercent } = useFormatters();
  return (
    <SliderRow
      label={label}
      value={value}
      valueText={formatPercent(value)}
      min={0}
      max={100}
      step={5}
      onChange={onChange}
      onCommit={onChange}
    />
  );
}
