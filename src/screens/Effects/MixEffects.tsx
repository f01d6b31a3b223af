import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Switch } from '../../components/Switch';
import { useOpenProject } from '../../contexts/ProjectContext';
import { DEFAULT_GLOBAL_FX, type GlobalFx } from '../../model/effects';
import { TEMPO_PCT_RANGE } from '../../model/limits';
import { setTempoPct, updateMixEffect, type MixEffectName } from '../../reducers/effects';
import { EffectCard } from './EffectCard';
import { ParameterSlider } from './ParameterSlider';
import { FRACTION_RANGE, type ParameterName, type ParameterRange } from './parameters';

interface MixParameter {
  name: ParameterName;
  value: number;
  range?: ParameterRange;
}

const CHORUS_RATE_RANGE = { min: 0.1, max: 5, step: 0.1 };
const TEMPO_RANGE = { ...TEMPO_PCT_RANGE, step: 1 };
const NORMAL_TEMPO_PCT = DEFAULT_GLOBAL_FX.tempoPct;

export function MixEffects({ globalFx }: { globalFx: GlobalFx }) {
  const { t } = useTranslation('effects');
  const { session } = useOpenProject();
  const { reverb, chorus, tempoPct } = globalFx;
  const resetButton = (
    <IconButton
      icon="restore"
      iconSize={22}
      color="textSecondary"
      label={t('resetTempo')}
      isDisabled={tempoPct === NORMAL_TEMPO_PCT}
      onPress={() =>
        session.applyEdit('effect.tempoPct', draft => setTempoPct(draft, NORMAL_TEMPO_PCT))
      }
    />
  );
  return (
    <>
      <EffectCard name="tempo" summary={t('tempoDetail')} accessory={resetButton}>
        <ParameterSlider
          name="tempoPct"
          range={TEMPO_RANGE}
          value={tempoPct}
          origin={NORMAL_TEMPO_PCT}
          setValue={setTempoPct}
        />
      </EffectCard>
      <SwitchedEffect
        effectName="reverb"
        isEnabled={reverb.enabled}
        parameters={[
          { name: 'size', value: reverb.size },
          { name: 'mix', value: reverb.mix },
        ]}
      />
      <SwitchedEffect
        effectName="chorus"
        isEnabled={chorus.enabled}
        parameters={[
          { name: 'rate', value: chorus.rate, range: CHORUS_RATE_RANGE },
          { name: 'depth', value: chorus.depth },
          { name: 'mix', value: chorus.mix },
        ]}
      />
    </>
  );
}

interface SwitchedEffectProps {
  effectName: MixEffectName;
  isEnabled: boolean;
  parameters: MixParameter[];
}

/** Shows its controls while it is switched on. */
function SwitchedEffect({ effectName, isEnabled, parameters }: SwitchedEffectProps) {
  const { t } = useTranslation('effects');
  const { session } = useOpenProject();
  const bypassSwitch = (
    <Switch
      label={t(`names.${effectName}`)}
      value={isEnabled}
      onChange={enabled =>
        session.applyEdit('effect.bypass', draft => updateMixEffect(draft, effectName, { enabled }))
      }
    />
  );
  return (
    <EffectCard name={effectName} accessory={bypassSwitch} isBypassed={!isEnabled}>
      {isEnabled &&
        parameters.map(({ name, value, range = FRACTION_RANGE }) => (
          <ParameterSlider
            key={name}
            name={name}
            range={range}
            value={value}
            setValue={(draft, newValue) => updateMixEffect(draft, effectName, { [name]: newValue })}
          />
        ))}
    </EffectCard>
  );
}
