import { type ReactElement, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { StorageFullError } from '@/services/database/errors';
import { isSupporter } from '@/services/supporter/isSupporter';
import { purchaseProduct, restoreSupporterStatus } from '@/services/supporter/supporterStatus';
import type { Product } from '@/types/billing';

const OUTCOME_TONES = {
  waiting: 'neutral',
  purchased: 'success',
  cancelled: 'neutral',
  failed: 'danger',
  notStored: 'warning',
  restored: 'success',
  nothingToRestore: 'neutral',
} as const;

type Outcome = keyof typeof OUTCOME_TONES;

export function ProductList({ products }: { products: Product[] }): ReactElement {
  const context = useAppContext();
  const { t } = useLocale();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const storeRequest = useAction(async (request: () => Promise<Outcome>) => {
    setOutcome('waiting');
    setOutcome(
      await request().catch((error) => (error instanceof StorageFullError ? 'notStored' : 'failed')),
    );
  });

  async function restorePurchases(): Promise<Outcome> {
    await restoreSupporterStatus(context);
    return isSupporter(context.database) ? 'restored' : 'nothingToRestore';
  }

  return (
    <>
      <RowGroup title={t('supporter.options')}>
        {products.map(({ id, title, price }) => (
          <ActionRow
            key={id}
            icon="gift-outline"
            title={title}
            trailing={
              <Text variant="rowTitle" color="primary">
                {price}
              </Text>
            }
            onPress={() => storeRequest.run(() => purchaseProduct(context, id))}
          />
        ))}
      </RowGroup>
      {outcome && (
        <Notice
          isAnnounced
          tone={OUTCOME_TONES[outcome]}
          title={t(`supporter.outcomes.${outcome}.title`)}
          message={t(`supporter.outcomes.${outcome}.message`)}
        />
      )}
      <Button
        label={t('supporter.restore')}
        variant="plain"
        isBusy={storeRequest.isBusy}
        onPress={() => storeRequest.run(restorePurchases)}
      />
    </>
  );
}
