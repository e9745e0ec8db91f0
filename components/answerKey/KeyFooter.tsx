import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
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

function MissingKeyAlert({
  position,
  hasSeveralGroups,
}: {
  position: KeyPosition;
  hasSeveralGroups: boolean;
}): ReactElement {
  const { t } = useLocale();
  const message = t(hasSeveralGroups ? 'answerKey.missingInGroup' : 'answerKey.missing', {
    group: position.group,
    number: position.questionNumber,
  });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Row role="alert">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="metadataStrong" color="danger" style={styles.fill}>
        {message}
      </Text>
    </Row>
  );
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
        <MissingKeyAlert position={missingKeys[0]} hasSeveralGroups={definition.groups.length > 1} />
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
