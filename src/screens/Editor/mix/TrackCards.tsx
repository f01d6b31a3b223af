import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useProject } from '../../../contexts/ProjectContext';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../../theme/metrics';
import { TrackCard } from './TrackCard';

interface TrackCardsProps {
  selectedClipId: string | undefined;
  footer?: ReactElement;
}

/** Only the cards near the viewport are mounted, and so only their meters run. */
export function TrackCards({ selectedClipId, footer }: TrackCardsProps) {
  const tracks = useProject(project => project.tracks);
  return (
    <FlatList
      data={tracks}
      keyExtractor={track => track.id}
      renderItem={({ item }) => <TrackCard track={item} selectedClipId={selectedClipId} />}
      ListFooterComponent={footer}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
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
