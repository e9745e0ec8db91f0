import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Screen } from '@/components/ui/Screen';
import type { HeaderProps } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { type ValidationCode, ValidationError } from '@/services/validation';

interface NameFormProps extends Pick<HeaderProps, 'title' | 'subtitle'> {
  label: string;
  hint: string;
  /** undefined for a new record. */
  storedName: string | undefined;
  /** A ValidationError that it throws is shown at the field. */
  onSave(name: string): void;
  /** Shown under the field. */
  children: ReactNode;
}

/** The screen of a record that has only a name. It closes after a save. */
export function NameForm({
  label,
  hint,
  storedName = '',
  onSave,
  children,
  ...headerProps
}: NameFormProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const [name, setName] = useState(storedName);
  const [errorCode, setErrorCode] = useState<ValidationCode | null>(null);
  const isNew = storedName === '';
  const guard = useDiscardGuard(name.trim() !== storedName);
  const save = useAction(() => {
    try {
      onSave(name);
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      setErrorCode(error.code);
      return;
    }
    guard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      {...headerProps}
      footer={<Button label={t('common.save')} isBusy={save.isBusy} onPress={save.run} />}
    >
      <ScrollContent>
        <TextField
          label={label}
          hint={isNew ? hint : undefined}
          error={errorCode ? t(`validation.${errorCode}`) : undefined}
          value={name}
          onChangeText={(text) => {
            setName(text);
            setErrorCode(null);
          }}
          autoFocus={isNew}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => save.run()}
        />
        {children}
      </ScrollContent>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
