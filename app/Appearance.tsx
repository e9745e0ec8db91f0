import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeProvider } from '@/hooks/useTheme';
import { i18n } from '@/locales';
import { resolveLanguage } from '@/locales/resolveLanguage';
import type { Settings } from '@/types/settings';

interface AppearanceProps {
  settings: Pick<Settings, 'language' | 'theme'>;
  deviceLanguageCodes: string[];
  children: ReactNode;
}

/** Provides the language and the theme. */
export function Appearance({ settings, deviceLanguageCodes, children }: AppearanceProps): ReactElement {
  const deviceTheme = useColorScheme();
  const isDark = (settings.theme === 'system' ? deviceTheme : settings.theme) === 'dark';
  const language = resolveLanguage(settings.language, deviceLanguageCodes);
  const translations = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);
  return (
    <I18nextProvider i18n={translations}>
      <ThemeProvider value={isDark ? DARK_THEME : LIGHT_THEME}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
