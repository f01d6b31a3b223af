import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { chooseLanguage, createI18n } from '../i18n/createI18n';
import { darkTheme, lightTheme } from '../theme/themes';
import { useServices, useSetting } from './AppContext';

/** Provides the theme and the language that the settings select. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { device } = useServices();
  const themeSetting = useSetting('theme');
  const systemTheme = useColorScheme();
  const isLight = (themeSetting === 'system' ? systemTheme : themeSetting) === 'light';

  const language = chooseLanguage([useSetting('language'), ...device.languageCodes]);
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={isLight ? lightTheme : darkTheme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
