import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import styled from 'styled-components/native';
import { version } from '../../../../package.json';
import { BrandMark } from '../../../components/BrandMark';
import { Header } from '../../../components/Header';
import { Card, Column, ContentColumn, Divider } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { Screen, useBottomPadding } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../components/Toast';
import { useServices } from '../../../contexts/AppContext';
import { CREDIT_GROUPS, type Credit, type Credits } from '../../../model/credits';

function useCredits(): Credits | undefined {
  const { files } = useServices();
  const showError = useErrorToast();
  const [credits, setCredits] = useState<Credits>();
  useEffect(() => {
    files
      .readBundledText('credits.json')
      .then(text => setCredits(JSON.parse(text)))
      .catch(error => showError('loadCredits', error));
  }, [files, showError]);
  return credits;
}

function AboutCard() {
  const { t } = useTranslation(['settings', 'library']);
  return (
    <AboutColumn>
      <Card $gap={10} $padding="20px 16px" $isCentered>
        <BrandMark size={56} />
        <Column $isCentered>
          <Text variant="title">{t('library:appName')}</Text>
          <Text variant="footnote" color="textSecondary">
            {t('about.version', { version })}
          </Text>
        </Column>
        <Text color="textSecondary" weight="regular" align="center">
          {t('about.privacy')}
        </Text>
      </Card>
    </AboutColumn>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation('settings');
  const paddingBottom = useBottomPadding();
  const credits = useCredits();
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  const sections = credits ? CREDIT_GROUPS.map(group => ({ group, data: credits[group] })) : [];

  return (
    <Screen>
      <Header title={t('about.title')} />
      <SectionList
        sections={sections}
        keyExtractor={credit => credit.name}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={AboutCard}
        renderSectionHeader={({ section: { group } }) => (
          <SectionHeader $gap={4}>
            <Text role="heading" variant="headline">
              {t(`about.${group}.title`)}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {t(`about.${group}.detail`)}
            </Text>
          </SectionHeader>
        )}
        renderItem={({ item }) => (
          <ContentColumn>
            <Divider />
            <ListRow
              title={item.name}
              subtitle={[item.authors, item.licence].filter(Boolean).join(' · ')}
              onPress={item.text ? () => setOpenCredit(item) : undefined}
            />
          </ContentColumn>
        )}
      />
      {openCredit && (
        <ModalSheet
          title={openCredit.name}
          subtitle={openCredit.licence}
          onClose={() => setOpenCredit(null)}
        >
          {openCredit.text?.split('\n\n').map((paragraph, index) => (
            <Text key={index} variant="footnote" color="textSecondary" selectable>
              {paragraph}
            </Text>
          ))}
        </ModalSheet>
      )}
    </Screen>
  );
}

const AboutColumn = styled(ContentColumn)`
  padding-top: 8px;
`;

const SectionHeader = styled(ContentColumn)`
  padding-top: 24px;
  padding-bottom: 12px;
`;
