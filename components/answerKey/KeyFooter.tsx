import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { KeyPosition } from '@/services/tests/testRules';
import type { TestDetails } from '@/types/tests';

interface KeyFooterProps {
  definition: TestDetails;
  missingKeys: KeyPosition[];
  wasSaveRefused: boolean;
  isBusy: boolean;
  onSave(): void;
  /** Set it when the test can be stored as a draft. */
  onSaveDraft?(): void;
}

export function KeyFooter({
  definition,
  missingKeys,
  wasSaveRefused,
  isBusy,
  onSave,
  onSaveDraft,
}: KeyFooterProps): ReactElement {
  const { t } = useLocale();
  const total = definition.groups.length * definition.usedQuestionCount;
  const entered = total - missingKeys.length;
  return (
    <>
      {wasSaveRefused && missingKeys.length > 0 ? (
        <ErrorLine
          message={t(definition.groups.length > 1 ? 'answerKey.missingInGroup' : 'answerKey.missing', {
            group: missingKeys[0].group,
            number: missingKeys[0].questionNumber,
          })}
        />
      ) : (
        <Row>
          <View style={styles.fill}>
            <ProgressBar ratio={entered / total} />
          </View>
          <Text variant="metadataStrong" color="textSecondary" isTabular>
            {t('answerKey.progress', { entered, total })}
          </Text>
        </Row>
      )}
      <Row isStretched>
        {onSaveDraft && (
          <Button
            label={t('tests.saveDraft')}
            variant="secondary"
            isBusy={isBusy}
            style={styles.button}
            onPress={onSaveDraft}
          />
        )}
        <Button label={t('common.save')} isBusy={isBusy} style={styles.button} onPress={onSave} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
