import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocale } from '@/hooks/useLocale';
import { useSettings } from '@/hooks/useSettings';

import { ExposureSlider } from './ExposureSlider';

/** Two RowGroups, for a parent that sets the gap between its children. */
export function ReadingSettings(): ReactElement {
  const { t } = useLocale();
  const [settings, changeSettings] = useSettings();
  return (
    <>
      <RowGroup title={t('scan.reading.title')}>
        <SwitchRow
          icon="scan-outline"
          title={t('scan.reading.autoRead')}
          detail={t('scan.reading.autoReadDetail')}
          isOn={settings.autoRead}
          onChange={(autoRead) => changeSettings({ autoRead })}
        />
        <SwitchRow
          icon="sunny-outline"
          title={t('scan.reading.autoLight')}
          detail={t('scan.reading.autoLightDetail')}
          isOn={settings.autoLight}
          onChange={(autoLight) => changeSettings({ autoLight })}
        />
        <View>
          <RowContent
            icon="contrast-outline"
            title={t('scan.reading.exposure')}
            detail={
              settings.autoLight ? t('scan.reading.exposureDisabled') : t('scan.reading.exposureDetail')
            }
          />
          <View style={styles.slider}>
            <ExposureSlider />
          </View>
        </View>
      </RowGroup>
      <RowGroup title={t('scan.reading.cuesTitle')}>
        <SwitchRow
          icon="volume-medium-outline"
          title={t('scan.reading.sound')}
          detail={t('scan.reading.soundDetail')}
          isOn={settings.soundOnRead}
          onChange={(soundOnRead) => changeSettings({ soundOnRead })}
        />
        <SwitchRow
          icon="phone-portrait-outline"
          title={t('scan.reading.vibration')}
          isOn={settings.vibrateOnRead}
          onChange={(vibrateOnRead) => changeSettings({ vibrateOnRead })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { marginTop: -6, paddingLeft: 10, paddingBottom: 6 },
});
