import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { type HoldHandlers, useHeldValue } from '@/hooks/useHeldValue';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { DARK_THEME, ThemeProvider, useTheme } from '@/hooks/useTheme';
import { listRecentScans } from '@/services/scan/scanQueries';
import type { SavedCard } from '@/types/scan';

import { RecentScans } from './RecentScans';
import { SummaryCard } from './SummaryCard';

interface CardActionProps extends HoldHandlers {
  icon: IconName;
  label: string;
  onPress(): void;
}

function CardAction({ icon, label, ...pressHandlers }: CardActionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...pressHandlers}
      style={[styles.action, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name={icon} size={18} />
      <Text variant="label" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ScanResultsProps {
  testId: string;
  card: SavedCard | null;
  onUndo(resultId: string): void;
}

/** The result card, or without one the last few scans. Neither changes while a finger is on it. */
export function ScanResults({ testId, card: latestCard, onUndo }: ScanResultsProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const latestScans = useQuery(listRecentScans, testId);
  const [{ card, scans }, holdHandlers] = useHeldValue({ card: latestCard, scans: latestScans });
  const undo = useAction(onUndo);
  const openResult = (resultId: string): void => navigation.navigate('ResultDetail', { resultId });

  if (!card) {
    // Light chips would blend into the paper behind them.
    return (
      <ThemeProvider value={DARK_THEME}>
        <RecentScans scans={scans} holdHandlers={holdHandlers} onOpen={openResult} />
      </ThemeProvider>
    );
  }
  return (
    <SummaryCard
      summary={card}
      badge={
        card.earlierResult && (
          <Badge
            tone={card.isDisputed ? 'warning' : 'neutral'}
            icon="swap-horizontal"
            label={card.isDisputed ? t('scan.card.disputed') : t('scan.card.replaced')}
          />
        )
      }
      actions={
        <>
          <CardAction
            icon="arrow-undo-outline"
            label={t('common.undo')}
            {...holdHandlers}
            onPress={() => undo.run(card.resultId)}
          />
          <CardAction
            icon="create-outline"
            label={t('common.edit')}
            {...holdHandlers}
            onPress={() => openResult(card.resultId)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.control,
  },
  actionLabel: { flexShrink: 1 },
});
