import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADIUS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import type { TabParamList } from '@/types/navigation';

const SCAN_BUTTON_SIZE = 62;
const SCAN_BUTTON_RISE = 24;

const TAB_ICONS = {
  Home: ['home-outline', 'home'],
  Tests: ['clipboard-outline', 'clipboard'],
  Forms: ['document-text-outline', 'document-text'],
  Settings: ['settings-outline', 'settings'],
} as const satisfies Record<keyof TabParamList, [IconName, IconName]>;

interface TabItemProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

function TabItem({ label, isSelected, onPress, children }: TabItemProps): ReactElement {
  return (
    <Touchable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.item}>
      {children}
      <Text
        variant="caption"
        color={isSelected ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Scan opens on the stack, so that the camera fills the screen and closing it returns to the same tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();

  function renderTab(name: keyof TabParamList): ReactElement {
    const isSelected = state.routes[state.index].name === name;
    const [outlineIcon, filledIcon] = TAB_ICONS[name];
    return (
      <TabItem
        label={t(`common.tabs.${name}`)}
        isSelected={isSelected}
        onPress={() => navigation.navigate(name)}
      >
        <Icon
          name={isSelected ? filledIcon : outlineIcon}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      </TabItem>
    );
  }

  return (
    // The bar's bounds include the raised button, because Android delivers no touch outside a parent's bounds.
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[styles.background, { backgroundColor: colors.surface, borderColor: colors.border }]} />
      {renderTab('Home')}
      {renderTab('Tests')}
      <TabItem
        label={t('common.tabs.Scan')}
        isSelected={false}
        onPress={() => navigation.navigate('Scan', {})}
      >
        <View
          style={[
            styles.scanButton,
            { backgroundColor: colors.primary, boxShadow: `0 6px 14px ${colors.accent}55` },
          ]}
        >
          <Icon name="scan-outline" size={28} color="onPrimary" />
        </View>
      </TabItem>
      {renderTab('Forms')}
      {renderTab('Settings')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -SCAN_BUTTON_RISE,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: SCAN_BUTTON_RISE,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
  },
  item: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 8,
  },
  scanButton: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
