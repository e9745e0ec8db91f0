import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'detail' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is one switch, for the thumb and for a screen reader. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent
        {...contentProps}
        trailing={
          <View
            style={[
              styles.track,
              isOn && styles.trackOn,
              { backgroundColor: isOn ? colors.primary : colors.outline },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
