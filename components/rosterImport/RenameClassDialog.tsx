import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/hooks/useLocale';
import { isValidName, normalizeName } from '@/services/roster/names';

interface RenameClassDialogProps {
  currentName: string;
  onRename(name: string): void;
  onCancel(): void;
}

export function RenameClassDialog({ currentName, onRename, onCancel }: RenameClassDialogProps): ReactElement {
  const { t } = useLocale();
  const [name, setName] = useState(currentName);
  const [isRefused, setIsRefused] = useState(false);

  function submitName(): void {
    if (isValidName(normalizeName(name))) onRename(name);
    else setIsRefused(true);
  }

  return (
    <Dialog
      title={t('rosterImport.preview.renameTitle')}
      actions={[{ label: t('rosterImport.preview.rename'), onPress: submitName }]}
      onCancel={onCancel}
    >
      <TextField
        label={t('roster.class.nameLabel')}
        hint={t('rosterImport.preview.renameHint')}
        error={isRefused ? t('validation.nameInvalid') : undefined}
        value={name}
        onChangeText={(text) => {
          setName(text);
          setIsRefused(false);
        }}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
