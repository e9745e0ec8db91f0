import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { OPTION_LETTERS } from '@/constants/answers';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { FormTemplate } from '@/types/forms';

import { FormThumbnail } from './FormThumbnail';

interface FormSummaryProps {
  template: FormTemplate;
  status: ReactNode;
  onPress?(): void;
}

/** The upper part of a FormCard. */
export function FormSummary({ template, status, onPress }: FormSummaryProps): ReactElement {
  const { t } = useLocale();
  const { questionCount, optionCount } = template;
  const content = (
    <>
      <FormThumbnail template={template} />
      <View style={styles.texts}>
        <Text variant="section">{t('forms.questionCount', { questionCount })}</Text>
        <Text color="textSecondary">
          {t('forms.optionCount', { optionCount, lastOption: OPTION_LETTERS[optionCount - 1] })}
        </Text>
        <View style={styles.status}>{status}</View>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.summary}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.summary}>
      {content}
      <Icon name="chevron-forward" size={18} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, padding: SPACING.card },
  texts: { flex: 1, gap: 2 },
  status: { minHeight: 28, marginTop: 6, justifyContent: 'center', alignItems: 'flex-start' },
});
