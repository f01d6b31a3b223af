import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import type { MenuItem } from '../../../components/MenuSheet';
import { ModalSheet } from '../../../components/ModalSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII } from '../../../theme/metrics';
import { useNoteEditor } from '../NoteEditorContext';
import { useSelectionSummary } from '../useSelectionSummary';
import { useMenuSections } from './useMenuSections';

const COLUMN_COUNT = 4;

function MenuTile({ item, onClose }: { item: MenuItem; onClose: () => void }) {
  const { icon, label, isDisabled, isDestructive, onPress } = item;
  return (
    <Cell>
      <Tile
        aria-label={label}
        disabled={isDisabled}
        onPress={() => {
          onClose();
          onPress();
        }}
      >
        <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accent'} />
        <Text variant="caption" align="center" numberOfLines={2} adjustsFontSizeToFit>
          {label}
        </Text>
      </Tile>
    </Cell>
  );
}

/** A grid, so that every command is visible at once and within reach of the thumb. */
export function NoteMenu({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('notes');
  const { track, selectedBoxes } = useNoteEditor();
  const { title, status } = useSelectionSummary();
  const sections = useMenuSections();
  const subtitle = selectedBoxes.length > 0 ? `${title} · ${status}` : t('menu.noSelection');
  return (
    <ModalSheet title={track.name} subtitle={subtitle} onClose={onClose}>
      {sections.map(section => (
        <Field key={section.title} label={section.title}>
          <Grid>
            {section.items.map(item => (
              <MenuTile key={item.label} item={item} onClose={onClose} />
            ))}
          </Grid>
        </Field>
      ))}
    </ModalSheet>
  );
}

const Grid = styled(Row)`
  flex-wrap: wrap;
  align-items: stretch;
  margin: -3px;
`;

const Cell = styled.View`
  width: ${100 / COLUMN_COUNT}%;
  padding: 3px;
`;

const Tile = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  gap: 3px;
  padding: 10px 2px;
  border-radius: ${RADII.field}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
