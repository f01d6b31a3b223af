import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Switch } from '../../components/Switch';
import { useOpenProject } from '../../contexts/ProjectContext';
import { useFormatters } from '../../i18n/formatters';
import type { ClipEffect } from '../../model/effects';
import { removeEffect, updateEffect } from '../../reducers/effects';
import { EffectCard } from './EffectCard';
import { ParameterSlider } from './ParameterSlider';
import { formatShortParameter, FRACTION_RANGE, listParameters } from './parameters';

interface ClipEffectCardProps {
  clipId: string;
  effect: ClipEffect;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export function ClipEffectCard({
  clipId,
  effect,
  isExpanded,
  onToggleExpanded,
}: ClipEffectCardProps) {
  const { t } = useTranslation('effects');
  const formatters = useFormatters();
  const { session } = useOpenProject();
  const { type, params } = effect;
  const title = t(`names.${type}`);
  const parameters = listParameters(type);
  const summaryParts = parameters.map(
    ([name]) =>
      `${t(`parameters.${name}`)} ${formatShortParameter(formatters, name, params[name])}`,
  );

  const accessory = (
    <>
      {isExpanded && (
        <IconButton
          icon="delete-outline"
          iconSize={22}
          color="textSecondary"
          label={t('remove', { effect: title })}
          onPress={() =>
            session.applyEdit('effect.remove', draft => removeEffect(draft, clipId, type))
          }
        />
      )}
      <Switch
        label={title}
        value={effect.enabled}
        onChange={enabled =>
          session.applyEdit('effect.bypass', draft =>
            updateEffect(draft, clipId, type, { enabled }),
          )
        }
      />
    </>
  );

  return (
    <EffectCard
      name={type}
      summary={isExpanded ? undefined : summaryParts.join(' · ')}
      accessory={accessory}
      isBypassed={!effect.enabled}
      onToggleExpanded={onToggleExpanded}
    >
      {isExpanded && (
        <>
          {parameters.map(([name, range]) => (
            <ParameterSlider
              key={name}
              name={name}
              range={range}
              value={params[name]}
              setValue={(draft, value) =>
                updateEffect(draft, clipId, type, { params: { [name]: value } })
              }
            />
          ))}
          <ParameterSlider
            name="wet"
            range={FRACTION_RANGE}
            value={effect.wet}
            setValue={(draft, wet) => updateEffect(draft, clipId, type, { wet })}
          />
        </>
      )}
    </EffectCard>
  );
}
