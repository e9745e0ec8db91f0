import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { OptionBubble } from '@/components/ui/OptionBubble';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { CANCELLED_KEY, OPTION_LETTERS } from '@/constants/answers';
import { useLocale } from '@/hooks/useLocale';
import type { KeyPosition } from '@/services/tests/testRules';
import { toggleValue } from '@/services/tests/toggleValue';
import type { TestDefinition } from '@/types/tests';

interface QuestionSheetProps {
  definition: TestDefinition;
  position: KeyPosition;
  onChange(entry: string): void;
  onClose(): void;
}

/** Accepts several options for one question, or cancels it. */
export function QuestionSheet({ definition, position, onChange, onClose }: QuestionSheetProps): ReactElement {
  const { t } = useLocale();
  const { group, questionNumber } = position;
  const entry = definition.keys[group]?.[questionNumber - 1] ?? '';
  const isCancelled = entry === CANCELLED_KEY;
  const acceptedLetters = isCancelled ? [] : Array.from(entry);
  const [entryBeforeCancelling, setEntryBeforeCancelling] = useState('');
  const hasSeveralGroups = definition.groups.length > 1;
  const question = t('common.question', { number: questionNumber });

  function setCancelled(shouldCancel: boolean): void {
    if (shouldCancel) setEntryBeforeCancelling(entry);
    onChange(shouldCancel ? CANCELLED_KEY : entryBeforeCancelling);
  }

  return (
    <BottomSheet
      title={hasSeveralGroups ? `${question} · ${t('common.group', { group })}` : question}
      onClose={onClose}
    >
      <Card>
        <Field label={t('answerKey.accepted')} hint={t('answerKey.acceptedHint')}>
          <Row style={styles.options}>
            {Array.from(OPTION_LETTERS.slice(0, definition.optionCount), (letter) => (
              <OptionBubble
                key={letter}
                letter={letter}
                appearance={acceptedLetters.includes(letter) ? 'selected' : 'empty'}
                isSelected={acceptedLetters.includes(letter)}
                accessibilityLabel={t('answerKey.acceptOption', { letter })}
                onPress={() => onChange(toggleValue(acceptedLetters, letter).join(''))}
              />
            ))}
          </Row>
        </Field>
      </Card>
      <RowGroup>
        <SwitchRow
          title={t('answerKey.cancel')}
          detail={t('answerKey.cancelDetail')}
          isOn={isCancelled}
          onChange={setCancelled}
        />
      </RowGroup>
      {isCancelled && hasSeveralGroups && (
        <Notice
          tone="warning"
          title={t('answerKey.cancelGroupTitle', { group })}
          message={t('answerKey.cancelGroupMessage')}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: 0 },
});
