import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { useProject } from '../../../contexts/ProjectContext';
import { useFormatters } from '../../../i18n/formatters';

export function WholeMixCard() {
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
