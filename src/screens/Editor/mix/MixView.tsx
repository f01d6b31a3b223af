import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Card } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { useProject } from '../../../contexts/ProjectContext';
import { useFormatters } from '../../../i18n/formatters';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../../theme/metrics';
import type { PlayheadValues } from '../usePlayhead';
import { MixOverview } from './MixOverview';
import { TrackCard } from './TrackCard';

interface MixViewProps {
  playhead: PlayheadValues;
  selectedClipId: string | undefined;
}

export function MixView({ playhead, selectedClipId }: MixViewProps) {
  const tracks = useProject(project => project.tracks);
  return (
    <>
      <MixOverview playhead={playhead} />
      <FlatList
        data={tracks}
        keyExtractor={track => track.id}
        renderItem={({ item }) => <TrackCard track={item} selectedClipId={selectedClipId} />}
        ListFooterComponent={WholeMixCard}
        windowSize={3}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

function WholeMixCard() {
  const { t } = useTranslation(['editor', 'effects']);
  const navigation = useNavigation();
  const { formatPercent } = useFormatters();
  const { reverb, chorus, tempoPct } = useProject(project => project.globalFx);
  const details = [
    t(reverb.enabled ? 'reverbOn' : 'reverbOff'),
    t(chorus.enabled ? 'chorusOn' : 'chorusOff'),
    t('tempoSummary', { percent: formatPercent(tempoPct) }),
  ];
  return (
    <Card $padding="6px 14px">
      <ListRow
        icon="creation-outline"
        title={t('effects:wholeMix')}
        subtitle={details.join(' · ')}
        onPress={() => navigation.navigate('Effects', {})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    gap: 8,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
});
