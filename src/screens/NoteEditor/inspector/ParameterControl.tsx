import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { Slider } from '../../../components/Slider';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/formatters';
import { clampNumber, type NumberRange } from '../../../model/limits';
import { getDeviationCents, isOffPitch } from '../../../music/intonation';
import type { ProjectRecipe } from '../../../reducers/history';
import { setClipNotes } from '../../../reducers/notes';
import { RADII } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useNoteEditor } from '../NoteEditorContext';
import { usePreview } from '../panels/usePreview';
import { useNoteCommands } from '../useNoteCommands';
import {
  areValuesEqual,
  getSliderRange,
  PARAMETERS,
  type Parameter,
  type ParameterName,
} from './parameters';

const BUTTON_LOOK = { size: 38, iconSize: 20, radius: RADII.field } as const;

/** The button equivalent of a double tap. It stands out while a selected note is off pitch. */
function CentreButton() {
  const { t } = useTranslation('notes');
  const { selectedBoxes, tuning } = useNoteEditor();
  const { centreSelection } = useNoteCommands();
  const pitchedNotes = selectedBoxes.map(box => box.note).filter(note => !note.isUnpitched);
  const isNeeded = pitchedNotes.some(note => isOffPitch(note, tuning));
  return (
    <IconButton
      {...BUTTON_LOOK}
      icon="format-vertical-align-center"
      label={t('centrePitch')}
      color={isNeeded ? 'onAccent' : 'textPrimary'}
      background={isNeeded ? 'accent' : 'surfaceRaised'}
      isDisabled={pitchedNotes.every(note => Math.abs(getDeviationCents(note, tuning)) < 0.5)}
      onPress={centreSelection}
    />
  );
}

/** The slider and steppers of one parameter of the selected notes. */
export function ParameterControl({ name }: { name: ParameterName }) {
  const { t } = useTranslation('notes');
  const formatters = useFormatters();
  const { isNarrow } = useLayout();
  const { clip, notes, selectedNoteIds, selectedBoxes, applyNotes, audition } = useNoteEditor();
  const parameter: Parameter = PARAMETERS[name];
  const { range, neutralValue, buttonStep } = parameter;
  const label = t(`parameters.${name}`);
  const subject = useMemo(
    () => ({ clip, notes, selectedNoteIds, selectedBoxes }),
    [clip, notes, selectedBoxes, selectedNoteIds],
  );

  const [draftValue, setDraftValue] = useState<number | null>(null);
  const draftRecipe = useMemo<ProjectRecipe | null>(() => {
    if (draftValue === null) return null;
    return draft => setClipNotes(draft, subject.clip.id, parameter.setValue(draftValue, subject));
  }, [draftValue, parameter, subject]);
  usePreview(draftRecipe);

  const value = parameter.getValue(selectedBoxes[0], clip);
  const isMixed = selectedBoxes.some(
    box => !areValuesEqual(parameter, parameter.getValue(box, clip), value),
  );
  const valueText =
    isMixed && draftValue === null
      ? t('mixed')
      : parameter.formatValue(draftValue ?? value, formatters);

  // A fine slider keeps its range after its own change, so that the thumb stays where it was left.
  const [lastSlide, setLastSlide] = useState<{ value: number; range: NumberRange }>();
  const isLastSlide = lastSlide && areValuesEqual(parameter, lastSlide.value, value);
  const sliderRange = isLastSlide ? lastSlide.range : getSliderRange(parameter, value);

  function commitValue(unclamped: number) {
    const newValue = clampNumber(unclamped, range.min, range.max);
    setDraftValue(null);
    if (!isMixed && areValuesEqual(parameter, newValue, value)) return;
    applyNotes(`note.${name}`, parameter.setValue(newValue, subject));
    audition.playNote(selectedBoxes[0].note.id);
  }

  function commitSlide(slideValue: number) {
    setLastSlide({ value: slideValue, range: sliderRange });
    commitValue(slideValue);
  }

  return (
    <Row $gap={6}>
      <Column $flex>
        <Stepper
          label={label}
          canDecrease={value > range.min}
          canIncrease={value < range.max}
          onStep={direction => commitValue(value + direction * buttonStep)}
        >
          <Column $flex>
            <Slider
              {...sliderRange}
              label={label}
              value={draftValue ?? value}
              valueText={valueText}
              step={parameter.sliderStep}
              origin={parameter.sliderSpan ? (sliderRange.min + sliderRange.max) / 2 : neutralValue}
              onChange={setDraftValue}
              onCommit={commitSlide}
            />
          </Column>
        </Stepper>
      </Column>
      <ValueText
        aria-hidden
        variant={isNarrow ? 'label' : 'body'}
        weight="semibold"
        color="accent"
        align="center"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        $isNarrow={isNarrow}
      >
        {valueText}
      </ValueText>
      {name === 'pitch' ? (
        <CentreButton />
      ) : (
        <IconButton
          {...BUTTON_LOOK}
          icon="restore"
          label={t('resetParameter', { label })}
          background="surfaceRaised"
          isDisabled={!isMixed && areValuesEqual(parameter, value, neutralValue)}
          onPress={() => commitValue(neutralValue)}
        />
      )}
    </Row>
  );
}

const ValueText = styled(Text)<{ $isNarrow: boolean }>`
  width: ${({ $isNarrow }) => ($isNarrow ? 60 : 70)}px;
`;
