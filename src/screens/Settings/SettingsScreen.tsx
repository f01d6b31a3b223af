import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { Card } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { useAppRuntime, useSetting } from '../../contexts/AppContext';
import { useFormatters } from '../../i18n/formatters';
import { LANGUAGES, type Language, type Settings } from '../../model/settings';
import type { ScreenProps } from '../../navigation/routes';
import { RemoveAdsCard } from './RemoveAdsCard';
import { StorageSheet } from './StorageSheet';
import { ThemeRow } from './ThemeRow';
import { useStorageUsage } from './useStorageUsage';

/** Each language has its own name, so that its speakers find it whatever the app shows. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', de: 'Deutsch' };

const HELP_ROWS = [
  { routeName: 'Tutorial', icon: 'school-outline', titleKey: 'tutorial.title' },
  { routeName: 'Feedback', icon: 'message-outline', titleKey: 'feedback.title' },
  { routeName: 'Licences', icon: 'information-outline', titleKey: 'about.title' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const { formatByteCount } = useFormatters();
  const { settings } = useAppRuntime();
  const language = useSetting('language');
  const { usage, isClearing, clearUsedCache } = useStorageUsage();
  const [openSheet, setOpenSheet] = useState<'language' | 'storage' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const getLanguageName = (value: Settings['language']) =>
    value === 'system' ? t('systemLanguage') : LANGUAGE_NAMES[value];

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent gap={14}>
        <RemoveAdsCard />
        <Field label={t('appSection')}>
          <Card $padding="4px 14px">
            <ThemeRow />
            <ListRow
              icon="translate"
              title={t('language')}
              subtitle={getLanguageName(language)}
              onPress={() => setOpenSheet('language')}
            />
            <ListRow
              icon="harddisk"
              title={t('storage.title')}
              subtitle={usage && t('storage.used', { size: formatByteCount(usage.total) })}
              isDisabled={!usage}
              onPress={() => setOpenSheet('storage')}
            />
          </Card>
        </Field>
        <Field label={t('helpSection')}>
          <Card $padding="4px 14px">
            {HELP_ROWS.map(({ routeName, icon, titleKey }) => (
              <ListRow
                key={routeName}
                icon={icon}
                title={t(titleKey)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </Card>
        </Field>
      </ScrollContent>

      {openSheet === 'language' && (
        <ChoiceSheet
          title={t('language')}
          choices={(['system', ...LANGUAGES] as const).map(value => ({
            value,
            label: getLanguageName(value),
          }))}
          value={language}
          onChange={value => settings.updateSettings({ language: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'storage' && usage && (
        <StorageSheet
          usage={usage}
          isClearing={isClearing}
          onClearCache={clearUsedCache}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
