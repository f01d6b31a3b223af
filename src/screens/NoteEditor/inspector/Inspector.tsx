import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Chip, ChipScroller } from '../../../components/Chip';
import { Column, Row } from '../../../components/layout';
import { useLayout } from '../../../theme/useLayout';
import { useNoteEditor } from '../NoteEditorContext';
import { useNoteCommands } from '../useNoteCommands';
import { NextSteps } from './NextSteps';
import { ParameterControl } from './ParameterControl';
import { listParameterNames, type ParameterName } from './parameters';
import { SummaryRow } from './SummaryRow';

/** The same in every state, so that selecting a note does not resize the canvas under the finger. */
const CONTROLS_HEIGHT = 88;

export function Inspector() {
  const { t } = useTranslation('notes');
  const { isLandscape } = useLayout();
  const { polyphonic, selectedBoxes } = useNoteEditor();
  const { areAllMuted, canReset, toggleMute, resetSelection } = useNoteCommands();
  const [chosenName, setChosenName] = useState<ParameterName>('pitch');
  const names = listParameterNames(polyphonic);
  const activeName = names.includes(chosenName) ? chosenName : 'pitch';
  const Chips = isLandscape ? WrappingChips : ChipScroller;

  return (
    <Column>
      <SummaryRow />
      <Controls $isReversed={isLandscape && selectedBoxes.length > 0}>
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

/** At the side, the slider comes first, because the wrapped chips can push it out of view. */
const Controls = styled(Column)<{ $isReversed: boolean }>`
  flex-direction: ${({ $isReversed }) => ($isReversed ? 'column-reverse' : 'column')};
  min-height: ${CONTROLS_HEIGHT}px;
`;

const WrappingChips = styled(Row)`
  flex-wrap: wrap;
  gap: 10px 6px;
  padding: 12px 0 5px;
`;
