import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.shortcut}>
      <Icon name={icon} color="primary" />
      <Text variant="metadataStrong" isCentered maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

export function Shortcuts(): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  return (
    <View style={styles.shortcuts}>
      <SectionHeader title={t('home.shortcuts')} />
      <Row isStretched>
        <Shortcut
          icon="school-outline"
          label={t('home.addSchool')}
          onPress={() => navigation.navigate('SchoolEdit', {})}
        />
        <Shortcut
          icon="download-outline"
          label={t('roster.importCsv')}
          onPress={() => navigation.navigate('ImportCsv', {})}
        />
        <Shortcut
          icon="print-outline"
          label={t('common.tabs.Forms')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Forms' })}
        />
      </Row>
      <Row isStretched>
        <Shortcut
          icon="settings-outline"
          label={t('common.tabs.Settings')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
        <Shortcut
          icon="information-circle-outline"
          label={t('home.about')}
          onPress={() => navigation.navigate('About')}
        />
        <Shortcut
          icon="chatbubble-ellipses-outline"
          label={t('home.feedback')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: SPACING.small, paddingTop: SPACING.medium },
  shortcut: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: 4, paddingVertical: 14 },
});
