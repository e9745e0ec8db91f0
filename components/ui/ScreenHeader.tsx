import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_SHAPE_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** At most two IconButtons. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  return (
    <Row style={styles.tabHeader}>
      <View style={styles.tabTitles}>
        {!!subtitle && (
          <Text variant="metadata" color="textSecondary">
            {subtitle}
          </Text>
        )}
        <Text role="heading" variant="title" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {actions}
    </Row>
  );
}

export function StackHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const goBack = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <View style={styles.stackHeader}>
      <View style={styles.side}>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
      </View>
      <View style={styles.stackTitles}>
        <Text
          role="heading"
          variant="section"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="metadata"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.actions]}>
        <View style={styles.actionButtons}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 68,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.medium,
    paddingBottom: 4,
  },
  tabTitles: { flex: 1 },
  stackHeader: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.small,
  },
  stackTitles: { flexShrink: 1, paddingHorizontal: 4 },
  side: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE },
  actions: { alignItems: 'flex-end' },
  actionButtons: { flexDirection: 'row' },
});
