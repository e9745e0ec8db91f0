import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BusyLine } from '@/components/ui/BusyLine';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/hooks/useToast';
import { waitForPaint } from '@/hooks/waitForPaint';
import type { DeletionImpact } from '@/services/roster/deletion';
import type { Database } from '@/types/database';

import { DeletionDialog } from './DeletionDialog';

interface DeleteButtonProps {
  label: string;
  record: { id: string; name: string };
  getImpact(database: Database, id: string): DeletionImpact;
  deleteRecord(database: Database, id: string): void;
}

/** Deletes a school, class or student after a dialog that counts what is deleted with it. */
export function DeleteButton({ label, record, getImpact, deleteRecord }: DeleteButtonProps): ReactElement {
  const { database } = useAppContext();
  const { t } = useLocale();
  const [impact, setImpact] = useState<DeletionImpact | null>(null);
  const deletion = useAction(async () => {
    setImpact(null);
    // A school with years of results takes seconds.
    await waitForPaint();
    deleteRecord(database, record.id);
    showToast({ title: t('roster.deletion.done', { name: record.name }) });
  });

  if (deletion.isBusy) {
    return (
      <View style={styles.busy}>
        <BusyLine label={t('roster.deletion.busy')} />
      </View>
    );
  }

  return (
    <>
      <Button
        label={label}
        variant="plainDanger"
        icon="trash-outline"
        onPress={() => setImpact(getImpact(database, record.id))}
      />
      {impact && (
        <DeletionDialog
          name={record.name}
          impact={impact}
          onConfirm={deletion.run}
          onCancel={() => setImpact(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  busy: { alignItems: 'center', padding: SPACING.card },
});
