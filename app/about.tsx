import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import appIcon from '@/assets/icon.png';
import { Hero } from '@/components/settings/Hero';
import { ActionRow } from '@/components/ui/ActionRow';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RADIUS } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import type { ScreenProps } from '@/types/navigation';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { appVersion, config, links } = useAppContext();
  const { t } = useLocale();
  const { communityUrl } = config;
  const openLink = useAction(links.openUrl);

  return (
    <Screen title={t('settings.about.title')}>
      <ScrollContent>
        <Hero
          picture={<Image source={appIcon} aria-hidden style={styles.icon} />}
          title={t('common.appName')}
          message={t('settings.about.version', { version: appVersion })}
        />
        <RowGroup title={t('settings.about.contact')}>
          {!!communityUrl && (
            <ActionRow
              icon="people-outline"
              title={t('settings.about.community')}
              detail={t('settings.about.communityDetail')}
              trailing={<Icon name="open-outline" size={18} color="outline" />}
              onPress={() => openLink.run(communityUrl)}
            />
          )}
          <ActionRow
            icon="chatbubble-ellipses-outline"
            title={t('feedback.title')}
            detail={t('settings.feedbackDetail')}
            onPress={() => navigation.navigate('Feedback')}
          />
        </RowGroup>
        <RowGroup title={t('settings.about.privacy')}>
          <RowContent
            icon="phone-portrait-outline"
            title={t('settings.about.localData')}
            detail={t('settings.about.localDataDetail')}
          />
          <RowContent
            icon="camera-outline"
            title={t('settings.about.camera')}
            detail={t('settings.about.cameraDetail')}
          />
          <RowContent
            icon="paper-plane-outline"
            title={t('settings.about.network')}
            detail={t('settings.about.networkDetail')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 80, height: 80, borderRadius: RADIUS.card },
});
