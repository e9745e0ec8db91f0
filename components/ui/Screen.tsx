import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { type HeaderProps, StackHeader, TabHeader } from './ScreenHeader';

// Keeps the end of a tab's content clear of the raised Scan button.
const TAB_CONTENT_BOTTOM_PADDING = 44;

/** The bottom padding that ScrollContent and ListContent need on this screen. */
export const ContentBottomPaddingContext = createContext<number>(SPACING.gutter);

interface ScreenProps extends HeaderProps {
  /** Fixed under the title, edge to edge: usually UnderlinedTabs. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Usually one ScrollContent or ListContent. */
  children: ReactNode;
}

/** A tab gets the large title, and a stack screen the bar with a back button. */
export function Screen({ toolbar, footer, children, ...headerProps }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const stackBottomPadding = SPACING.gutter + (footer ? 0 : insets.bottom);

  return (
    // Android is edge to edge and does not resize the window, so both platforms need the padding.
    // The offset takes back the footer's bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          { paddingTop: insets.top },
          !isTab && { backgroundColor: colors.surface },
          !isTab && !toolbar && { borderBottomWidth: 1, borderColor: colors.border },
        ]}
      >
        {isTab ? <TabHeader {...headerProps} /> : <StackHeader {...headerProps} />}
        {toolbar}
      </View>
      <ContentBottomPaddingContext value={isTab ? TAB_CONTENT_BOTTOM_PADDING : stackBottomPadding}>
        <View style={styles.fill}>{children}</View>
      </ContentBottomPaddingContext>
      {!!footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: SPACING.medium + insets.bottom,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.medium,
    borderTopWidth: 1,
  },
});
