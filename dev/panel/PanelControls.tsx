import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

interface PanelButtonProps {
  label: string;
  onPress(): void;
  /** Set it, true or false, to make the button a switch. */
  isOn?: boolean;
}

export function PanelButton({ label, onPress, isOn }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, isOn && styles.buttonOn, pressed && styles.pressed]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: '#AAB2C0', fontSize: 13, fontWeight: '600' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: '#343B49',
  },
  buttonOn: { backgroundColor: '#4F46E5' },
  pressed: { opacity: 0.6 },
  label: { color: '#FFFFFF', fontSize: 14 },
});
