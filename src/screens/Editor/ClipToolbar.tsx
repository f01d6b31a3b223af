import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../components/layout';
import { showToast } from '../../components/Toast';
import { ToolbarButton } from '../../components/ToolbarButton';
import { useOpenProject } from '../../contexts/ProjectContext';
import { createId } from '../../model/id';
import { getClip } from '../../model/projectQueries';
import { canSplitClip, splitClip } from '../../reducers/clips';
import { useLayout } from '../../theme/useLayout';

interface ClipToolbarProps {
  clipId: string | undefined;
  onCrop: () => void;
  onShowMore: () => void;
}

/** Without a selection, the tools that need a clip are grey and say so when pressed. */
export function ClipToolbar({ clipId, onCrop, onShowMore }: ClipToolbarProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const { session, playback } = useOpenProject();
  const { isLandscape } = useLayout();
  const clipToolColor = clipId ? 'textPrimary' : 'textSecondary';
  const requireClip = (action: (id: string) => void) => () =>
    clipId ? action(clipId) : showToast(t('selectClipFirst'));

  function splitAtPlayhead(id: string) {
    const { positionSec } = playback.store.getState();
    if (!canSplitClip(getClip(session.getProject(), id).clip, positionSec)) {
      return showToast(t('placePlayheadFirst'));
    }
    session.applyEdit('clip.split', draft => splitClip(draft, id, positionSec, createId()));
  }

  const buttons = [
    <ToolbarButton
      key="notes"
      icon="music-note"
      label={t('editNotes')}
      color={clipId ? 'accent' : 'textSecondary'}
      onPress={requireClip(id => navigation.navigate('NoteEditor', { clipId: id }))}
    />,
    <ToolbarButton
      key="split"
      icon="content-cut"
      label={t('split')}
      color={clipToolColor}
      onPress={requireClip(splitAtPlayhead)}
    />,
    <ToolbarButton
      key="crop"
      icon="crop"
      label={t('crop')}
      color={clipToolColor}
      onPress={requireClip(onCrop)}
    />,
    <ToolbarButton
      key="effects"
      icon="creation-outline"
      label={t('effects')}
      onPress={() => navigation.navigate('Effects', { clipId })}
    />,
    <ToolbarButton
      key="separate"
      icon="call-split"
      label={t('separate')}
      onPress={() => navigation.navigate('Separation', { clipId })}
    />,
    <ToolbarButton
      key="more"
      icon="dots-horizontal"
      label={t('common:more')}
      onPress={onShowMore}
    />,
  ];

  if (!isLandscape) return <SingleRow>{buttons}</SingleRow>;
  return (
    <Grid>
      {buttons.map(button => (
        <Cell key={button.key}>{button}</Cell>
      ))}
    </Grid>
  );
}

const SingleRow = styled(Row)`
  padding: 6px 6px 4px;
`;

const Grid = styled(Row)`
  flex-wrap: wrap;
  padding: 4px 8px;
`;

const Cell = styled.View`
  width: 33.3%;
  height: 68px;
`;
