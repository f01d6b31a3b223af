import { useTranslation } from 'react-i18next';
import { SliderRow } from '../../components/SliderRow';
import { useLiveEdit } from '../../contexts/useLiveEdit';
import { useFormatters } from '../../i18n/formatters';
import type { Project } from '../../model/project';
import { formatParameter, type ParameterName, type ParameterRange } from './parameters';

interface ParameterSliderProps {
  name: ParameterName;
  range: ParameterRange;
  value: number;
  /** The value from which the track is filled. The default is 0, or the nearest end. */
  origin?: number;
  setValue: (draft: Project, value: number) => void;
}

export function ParameterSlider({
  name,
  range,
  value,
  origin = 0,
  setValue,
}: ParameterSliderProps) {
  const { t } = useTranslation('effects');
  const formatters = useFormatters();
  const createLiveEdit = useLiveEdit();
  return (
    <SliderRow
      {...createLiveEdit(`effect.${name}`, setValue)}
      label={t(`parameters.${name}`)}
      value={value}
      valueText={formatParameter(formatters, name, value)}
      min={range.min}
      max={range.max}
      step={range.step}
      origin={origin}
    />
  );
}
