import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Chip, ChipScroller } from '../../../components/Chip';
import { Column, Row } from '../../../components/layout';
import { MAX_CONTENT_WIDTH } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useNoteEditor } from '../NoteEditorContext';
import { useNoteCommands } from '../useNoteCommands';
import { NextSteps } from './NextSteps';
import { ParameterControl } from './ParameterControl';
import { listParameterNames, type ParameterName } from './parameters';
import { SummaryRow } from './SummaryRow';

/** The same in every state, so that selecting a note does not resize the canvas under the finger. */
const CONTROLS_HEIGHT = { scrolling: 88, wrapping: 140 };

export function Inspector() {
  const { t } = useTranslation('notes');
  const { isLandscape } = useLayout();
  const { polyphonic, selectedBoxes } = useNoteEditor();
  const { areAllMuted, areAllUnpitched, canReset, toggleMute, resetSelection } = useNoteCommands();
  const [chosenName, setChosenName] = useState<ParameterName>('pitch');
  const names = listParameterNames(polyphonic, areAllUnpitched);
  const activeName = names.includes(chosenName) ? chosenName : names[0];
  const isWide = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const wrapsChips = isLandscape || isWide;
  const Chips = wrapsChips ? WrappingChips : ChipScroller;

  return (
    <Column>
      <SummaryRow />
      <Controls $wrapsChips={wrapsChips}>
        {selectedBoxes.length === 0 ? (
          <NextSteps />
        ) : (
          <>
            <Chips>
              {names.map(name => (
                <Chip
                  key={name}
                  label={t(`parameters.${name}`)}
                  isSelected={name === activeName}
                  onPress={() => setChosenName(name)}
                />
              ))}
              <Chip
                icon="volume-off"
                label={t('mute')}
                color="warning"
                isSelected={areAllMuted}
                onPress={toggleMute}
              />
              <Chip
                icon="restore"
                label={t('reset')}
                disabled={!canReset}
                onPress={resetSelection}
              />
            </Chips>
            <ParameterControl key={activeName} name={activeName} />
          </>
        )}
      </Controls>
    </Column>
  );
}

/** The slider goes above wrapped chips, which could otherwise push it out of view. */
const Controls = styled(Column)<{ $wrapsChips: boolean }>`
  flex-direction: ${({ $wrapsChips }) => ($wrapsChips ? 'column-reverse' : 'column')};
  justify-content: flex-end;
  min-height: ${({ $wrapsChips }) => CONTROLS_HEIGHT[$wrapsChips ? 'wrapping' : 'scrolling']}px;
`;

const WrappingChips = styled(Row)`
  flex-wrap: wrap;
  row-gap: 10px;
  column-gap: 6px;
  padding: 12px 0 5px;
`;
