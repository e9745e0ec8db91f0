import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedbackSender } from '@/hooks/useFeedbackDelivery';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import {
  type FeedbackCategory,
  isValidFeedbackMessage,
  listFeedbackItems,
  queueFeedback,
} from '@/services/feedback/feedbackQueue';
import { FEEDBACK_CATEGORIES, MAX_FEEDBACK_LENGTH } from '@/services/feedback/feedbackSchema';

function useQueuedReason(isSending: boolean): string {
  const { config } = useAppContext();
  const { t } = useLocale();
  const isConnected = useIsConnected();
  if (!config.feedbackUrl) return t('feedback.queuedReasons.noServer');
  if (!isConnected) return t('feedback.queuedReasons.offline');
  return t(isSending ? 'feedback.queuedReasons.sending' : 'feedback.queuedReasons.unreachable');
}

export function FeedbackScreen(): ReactElement {
  const context = useAppContext();
  const { t } = useLocale();
  const sendFeedback = useFeedbackSender();
  const items = useQuery(listFeedbackItems);
  const [message, setMessage] = useState('');
  const [category, setCategory] = useState<FeedbackCategory | null>(null);
  const [wasRefused, setWasRefused] = useState(false);
  const guard = useDiscardGuard(message.trim() !== '');
  const isValid = isValidFeedbackMessage(message);
  const messageLength = message.trim().length;

  const submit = useAction(async () => {
    setWasRefused(!isValid);
    if (!isValid) return;
    queueFeedback(context, { message, category });
    setMessage('');
    setCategory(null);
    Keyboard.dismiss();
    await sendFeedback();
  });
  const queuedReason = useQueuedReason(submit.isBusy);

  function getMessageError(): string | undefined {
    const excessLength = messageLength - MAX_FEEDBACK_LENGTH;
    if (excessLength > 0) return t('feedback.tooLong', { count: excessLength });
    return wasRefused && !isValid ? t('validation.feedbackLengthInvalid') : undefined;
  }

  return (
    <Screen
      title={t('feedback.title')}
      footer={
        <Button
          label={t('feedback.send')}
          icon="paper-plane-outline"
          isBusy={submit.isBusy}
          onPress={submit.run}
        />
      }
    >
      <ScrollContent>
        <TextField
          label={t('feedback.message')}
          placeholder={t('feedback.placeholder')}
          hint={t('feedback.hint', { length: messageLength, maxLength: MAX_FEEDBACK_LENGTH })}
          error={getMessageError()}
          multiline
          value={message}
          onChangeText={setMessage}
        />
        <Field label={t('feedback.category')}>
          <Row role="radiogroup" aria-label={t('feedback.category')} isWrapping>
            {FEEDBACK_CATEGORIES.map((value) => (
              <Chip
                key={value}
                label={t(`feedback.categories.${value}`)}
                isSelected={value === category}
                onPress={() => setCategory(value === category ? null : value)}
              />
            ))}
          </Row>
        </Field>
        {items.length > 0 && <SectionHeader title={t('feedback.history')} />}
        {items.map((item) => (
          <FeedbackCard key={item.id} item={item} queuedReason={queuedReason} />
        ))}
      </ScrollContent>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
