import type { ReactElement } from 'react';

import { ReadingSettings } from '@/components/scan/ReadingSettings';
import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { DefaultPenaltySetting } from '@/components/settings/DefaultPenaltySetting';
import { ActionRow } from '@/components/ui/ActionRow';
import { Disc } from '@/components/ui/Disc';
import { ListCard } from '@/components/ui/ListCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useSettings } from '@/hooks/useSettings';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { isSupporter } from '@/services/supporter/isSupporter';
import { LANGUAGES } from '@/types/language';

const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { t, formatDateTime } = useLocale();
  const [settings, changeSettings] = useSettings();
  const isUnlocked = useQuery(isSupporter);
  const { lastBackupAt } = settings;

  return (
    <Screen title={t('common.tabs.Settings')}>
      <ScrollContent>
        <ListCard
          leading={<Disc icon={isUnlocked ? 'heart' : 'heart-outline'} />}
          title={t(isUnlocked ? 'settings.supporter' : 'supporter.title')}
          metadata={t(isUnlocked ? 'settings.supporterDetail' : 'settings.donateDetail')}
          onPress={() => navigation.navigate('Donate')}
        />
        <ReadingSettings />
        <DefaultPenaltySetting />
        <RowGroup title={t('settings.general')}>
          <ActionRow
            icon="archive-outline"
            title={t('settings.backup')}
            detail={
              lastBackupAt === null
                ? t('settings.noBackup')
                : t('settings.lastBackup', { date: formatDateTime(lastBackupAt) })
            }
            onPress={() => navigation.navigate('Backup')}
          />
          <ChoiceRow
            icon="language-outline"
            title={t('settings.language')}
            choices={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            selectedValue={settings.language}
            onSelect={(language) => changeSettings({ language })}
          />
          <ChoiceRow
            icon="contrast-outline"
            title={t('settings.theme')}
            choices={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            selectedValue={settings.theme}
            onSelect={(theme) => changeSettings({ theme })}
          />
        </RowGroup>
        <RowGroup title={t('settings.help')}>
          <ActionRow
            icon="chatbubble-ellipses-outline"
            title={t('feedback.title')}
            detail={t('settings.feedbackDetail')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <ActionRow
            icon="information-circle-outline"
            title={t('settings.about.title')}
            detail={t('settings.aboutDetail')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
