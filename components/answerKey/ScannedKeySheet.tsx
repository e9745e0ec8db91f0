import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { GROUPS } from '@/constants/answers';
import { useLocale } from '@/hooks/useLocale';
import { convertReadingToKey, SKIP_REASONS } from '@/services/tests/convertReadingToKey';
import type { SheetReading } from '@/types/reader';
import type { AnswerKey, Group, TestDefinition } from '@/types/tests';

import { KeyPreview } from './KeyPreview';

interface ScannedKeySheetProps {
  definition: TestDefinition;
  /** The group whose tab is open. */
  openGroup: Group;
  reading: SheetReading;
  onConfirm(group: Group, key: AnswerKey): void;
  onRescan(): void;
  onClose(): void;
}

export function ScannedKeySheet({
  definition,
  openGroup,
  reading,
  onConfirm,
  onRescan,
  onClose,
}: ScannedKeySheetProps): ReactElement {
  const { t } = useLocale();
  const { key, skippedQuestions, group: sheetGroup } = convertReadingToKey(reading, definition);
  const [group, setGroup] = useState(sheetGroup ?? openGroup);
  const entries = key.slice(0, definition.usedQuestionCount);
  const hasSeveralGroups = definition.groups.length > 1;
  const markedGroup = GROUPS.find((letter) => letter === reading.group);
  const skipLines = SKIP_REASONS.filter((reason) => skippedQuestions[reason].length > 0).map((reason) =>
    t(`answerKey.scan.skipped.${reason}`, { numbers: skippedQuestions[reason].join(', ') }),
  );
  const replacedCount = entries.filter((entry, index) => {
    const currentEntry = definition.keys[group]?.[index];
    return !!currentEntry && currentEntry !== entry;
  }).length;

  function getGroupWarning(): string | null {
    if (!markedGroup) return hasSeveralGroups ? t('answerKey.scan.noGroup') : null;
    if (!sheetGroup) return t('answerKey.scan.unusedGroup', { markedGroup });
    if (group !== sheetGroup) return t('answerKey.scan.otherGroupChosen', { markedGroup, group });
    return group === openGroup ? null : t('answerKey.scan.otherGroupOpen', { markedGroup, openGroup });
  }
  const groupWarning = getGroupWarning();

  return (
    <BottomSheet title={t('answerKey.scan.confirmTitle')} onClose={onClose}>
      {groupWarning && <Notice tone="warning" message={groupWarning} />}
      {hasSeveralGroups && (
        <Field label={t('answerKey.scan.targetGroup')}>
          <Row role="radiogroup" aria-label={t('answerKey.scan.targetGroup')} isWrapping>
            {definition.groups.map((letter) => (
              <Chip
                key={letter}
                label={letter}
                accessibilityLabel={t('common.group', { group: letter })}
                isSelected={letter === group}
                onPress={() => setGroup(letter)}
              />
            ))}
          </Row>
        </Field>
      )}
      <KeyPreview entries={entries} />
      {skipLines.length > 0 && (
        <Notice tone="warning" title={t('answerKey.scan.skippedTitle')} message={skipLines.join('\n')} />
      )}
      {replacedCount > 0 && (
        <Notice
          icon="swap-horizontal"
          message={t('answerKey.scan.replacedCount', { count: replacedCount })}
        />
      )}
      <Button
        label={
          hasSeveralGroups ? t('answerKey.scan.confirmForGroup', { group }) : t('answerKey.scan.confirm')
        }
        isDisabled={entries.every((entry) => entry === '')}
        onPress={() => onConfirm(group, key)}
      />
      <Button label={t('answerKey.scan.again')} variant="plain" isCompact onPress={onRescan} />
    </BottomSheet>
  );
}
