import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, Row } from '../../../components/layout';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import type { HarmonyVoice } from '../../../music/harmony';
import type { ColorName } from '../../../theme/themes';
import { EqualChip } from './EqualChip';
import type { VoiceChoice } from './useVoiceChoice';
import { useVoiceNames, VOICE_SIZES } from './useVoiceNames';

interface VoicePickerProps {
  choice: VoiceChoice;
  /** Returns the colour of the track that a chosen voice gets. */
  getColor: (voice: HarmonyVoice) => ColorName | undefined;
}

const PRESET_SEMITONES = [3, 4, 7, 0];
const MAX_CUSTOM_SEMITONES = 24;

export function VoicePicker({ choice, getColor }: VoicePickerProps) {
  const { t } = useTranslation('panels');
  const { formatSize, formatVoice } = useVoiceNames();
  const { mode, amounts, customVoice, isFull } = choice;

  function renderChip(amount: number) {
    const voice = { mode, amount };
    const isSelected = amounts.includes(amount);
    return (
      <EqualChip
        key={amount}
        label={formatSize(voice)}
        aria-label={formatVoice(voice)}
        isSelected={isSelected}
        color={getColor(voice)}
        disabled={isFull && !isSelected}
        onPress={() => choice.toggleAmount(amount)}
      />
    );
  }

  if (mode !== 'semitones') {
    return (
      <Column $gap={10}>
        {[1, -1].map(direction => (
          <Row key={direction} $gap={6}>
            <RowLabel>{t(direction > 0 ? 'harmony.above' : 'harmony.below')}</RowLabel>
            {VOICE_SIZES[mode].map(({ amount }) => renderChip(direction * amount))}
          </Row>
        ))}
      </Column>
    );
  }

  const { semitones, isChosen } = customVoice;
  const isCustomAvailable = isChosen || !isFull;
  const custom = { mode, amount: semitones };
  return (
    <Column $gap={8}>
      <Row $gap={6}>{PRESET_SEMITONES.map(renderChip)}</Row>
      <Stepper
        label={t('harmony.customInterval')}
        canDecrease={isCustomAvailable && semitones > -MAX_CUSTOM_SEMITONES}
        canIncrease={isCustomAvailable && semitones < MAX_CUSTOM_SEMITONES}
        onStep={step => choice.setCustomVoice({ semitones: semitones + step, isChosen: true })}
      >
        <EqualChip
          label={t('harmony.custom', { size: formatSize(custom) })}
          isSelected={isChosen}
          color={getColor(custom)}
          disabled={!isCustomAvailable}
          onPress={() => choice.setCustomVoice({ semitones, isChosen: !isChosen })}
        />
      </Stepper>
    </Column>
  );
}

const RowLabel = styled(Text).attrs({
  variant: 'footnote',
  color: 'textSecondary',
  weight: 'medium',
})`
  min-width: 46px;
`;
