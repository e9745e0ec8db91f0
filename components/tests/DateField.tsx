import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

export function DateField({ date, onChange }: { date: string; onChange(date: string): void }): ReactElement {
  const { DatePicker } = useAppContext();
  const { colors, isDark } = useTheme();
  const { t, language, formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('tests.edit.date');

  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}, ${formatDate(date)}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: isOpen ? colors.primary : colors.border },
        ]}
      >
        <Icon name="calendar-outline" size={20} color="textSecondary" />
        <Text style={styles.date}>{formatDate(date)}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="outline" />
      </Touchable>
      {isOpen && (
        <DatePicker
          date={date}
          language={language}
          isDark={isDark}
          accentColor={colors.primary}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 53,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  date: { flex: 1, fontSize: 16 },
});
