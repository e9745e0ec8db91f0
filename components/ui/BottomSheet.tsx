import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A menu or a picker, open while it is mounted. Like Dialog, it covers toasts on a phone. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <View style={[styles.sheet, { backgroundColor: colors.background }]}>
        <Row style={styles.header}>
          <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: SPACING.gutter + insets.bottom }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '86%',
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  header: { paddingLeft: SPACING.gutter, paddingRight: SPACING.small, paddingVertical: SPACING.medium },
  title: { flex: 1 },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.gutter },
});
