import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { MenuSheet } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { PlayButton } from '../../components/PlayButton';
import { Screen, ScreenFooter, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ToolbarButton } from '../../components/ToolbarButton';
import { Touchable } from '../../components/Touchable';
import { Waveform } from '../../components/Waveform';
import { useCommittedProject, useOpenProject } from '../../contexts/ProjectContext';
import { useContextDetection } from '../../contexts/useContextDetection';
import { formatPosition } from '../../i18n/formatters';
import { getAsset, getClipEndSec, listClips } from '../../model/projectQueries';
import type { ScreenProps } from '../../navigation/routes';
import { appendTrack } from '../../reducers/appendTrack';
import { getTrackColor } from '../../theme/themes';
import { EditorHeader } from './EditorHeader';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const { t } = useTranslation(['editor', 'common']);
  const { session } = useOpenProject();
  const project = useCommittedProject(current => current);
  const [chosenClipId, setChosenClipId] = useState<string>();
  const [menu, setMenu] = useState<'more' | 'add'>();
  useContextDetection();
  const clips = listClips(project);
  const clipId = (clips.length === 1 ? clips[0] : clips.find(({ id }) => id === chosenClipId))?.id;
  const closeMenu = () => setMenu(undefined);

  return (
    <Screen>
      <EditorHeader onShowSettings={() => setMenu('more')} />
      <ScrollContent hasFooter>
        {route.params?.isRecovered && <Notice color="accent" message={t('recovered')} />}
        {project.tracks.map(track => (
          <Column key={track.id} $gap={8}>
            <Text>{track.name}</Text>
            {track.clips.map(clip => (
              <Touchable
                key={clip.id}
                aria-label={t('clipLabel', {
                  track: track.name,
                  start: formatPosition(clip.startSec),
                  end: formatPosition(getClipEndSec(clip)),
                })}
                aria-selected={clip.id === clipId}
                onPress={() => setChosenClipId(clip.id)}
              >
                <Waveform
                  peaks={getAsset(project, clip.assetId).overviewPeaks}
                  height={60}
                  color={clip.id === clipId ? 'textPrimary' : getTrackColor(track.colorIndex)}
                />
              </Touchable>
            ))}
          </Column>
        ))}
        <Button label={t('addTrack')} onPress={() => setMenu('add')} />
      </ScrollContent>
      <ScreenFooter>
        <Row>
          <ToolbarButton
            icon="music-note"
            label={t('editNotes')}
            isDisabled={!clipId}
            onPress={() => clipId && navigation.navigate('NoteEditor', { clipId })}
          />
          <ToolbarButton
            icon="creation-outline"
            label={t('effects')}
            onPress={() => navigation.navigate('Effects', { clipId })}
          />
          <ToolbarButton
            icon="call-split"
            label={t('separate')}
            onPress={() => navigation.navigate('Separation', { clipId })}
          />
          <ToolbarButton
            icon="dots-horizontal"
            label={t('common:more')}
            onPress={() => setMenu('more')}
          />
          <ToolbarButton
            icon="record"
            label={t('record')}
            onPress={() => navigation.navigate('Recording')}
          />
          <PlayButton />
        </Row>
      </ScreenFooter>
      {menu === 'more' && (
        <MenuSheet
          title={project.title}
          onClose={closeMenu}
          items={[
            {
              icon: 'bell-ring-outline',
              label: t('makeRingtone'),
              onPress: () => navigation.navigate('Ringtone'),
            },
          ]}
        />
      )}
      {menu === 'add' && (
        <MenuSheet
          title={t('addTrack')}
          onClose={closeMenu}
          items={[
            {
              icon: 'tray-arrow-down',
              label: t('importAudio'),
              onPress: () => navigation.navigate('Import', { placement: { startSec: 0 } }),
            },
            {
              icon: 'microphone',
              label: t('recordTake'),
              onPress: () => navigation.navigate('Recording'),
            },
            {
              icon: 'plus',
              label: t('emptyTrack'),
              onPress: () =>
                session.applyEdit('track.add', draft =>
                  appendTrack(draft, { name: t('trackName', { number: draft.tracks.length + 1 }) }),
                ),
            },
          ]}
        />
      )}
    </Screen>
  );
}
