import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/roster/IconLabel';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { describeFileError } from '@/services/rosterImport/errorMessages';
import type { RosterReadError } from '@/services/rosterImport/readRosterFile';

export function FileErrorNotice({
  fileName,
  error,
}: {
  fileName: string;
  error: RosterReadError;
}): ReactElement {
  const { t } = useLocale();
  const { cause, remedy } = describeFileError(t, error);
  return (
    <View role="alert" style={styles.alert}>
      <IconLabel icon="document-outline" label={fileName} />
      <Notice isAnnounced tone="danger" title={cause} message={remedy} />
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { gap: SPACING.small },
});
