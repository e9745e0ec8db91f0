import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

interface OverlayProps {
  onClose(): void;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The modal layer under Dialog and BottomSheet. It is open while it is mounted. */
export function Overlay({ onClose, children, style }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, { backgroundColor: colors.scrim }, style]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center' },
});
