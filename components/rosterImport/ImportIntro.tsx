import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { createRosterTemplate } from '@/services/rosterImport/rosterTemplate';

import { ExampleTable } from './ExampleTable';

/** Says what a file looks like, and shares the template. className is the class that the import was opened from. */
export function ImportIntro({ className }: { className?: string }): ReactElement {
  const { fileSharer } = useAppContext();
  const { t } = useLocale();
  const shareTemplate = useAction(() => fileSharer.shareFile(createRosterTemplate(t)));
  return (
    <Card>
      <Row style={styles.heading}>
        <Disc icon="download-outline" />
        <Text role="heading" variant="section" style={styles.title}>
          {t('rosterImport.introTitle')}
        </Text>
      </Row>
      <Text color="textSecondary">{t('rosterImport.introMessage')}</Text>
      <ExampleTable />
      {className !== undefined && (
        <Text variant="metadata" color="textSecondary">
          {t('rosterImport.introClassMessage', { className })}
        </Text>
      )}
      <Button
        label={t('rosterImport.shareTemplate')}
        variant="secondary"
        icon="share-outline"
        isCompact
        isBusy={shareTemplate.isBusy}
        onPress={shareTemplate.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.medium },
  title: { flex: 1 },
});
