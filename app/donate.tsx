import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Hero } from '@/components/settings/Hero';
import { ProductList } from '@/components/supporter/ProductList';
import { Disc } from '@/components/ui/Disc';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocale } from '@/hooks/useLocale';
import { useProducts } from '@/hooks/useProducts';
import { useQuery } from '@/hooks/useQuery';
import { useTheme } from '@/hooks/useTheme';
import { isSupporter } from '@/services/supporter/isSupporter';

export function DonateScreen(): ReactElement {
  const { t } = useLocale();
  const { colors } = useTheme();
  const isUnlocked = useQuery(isSupporter);
  const [store, retry] = useProducts();
  const lockIcon = (
    <Icon
      name={isUnlocked ? 'checkmark-circle' : 'lock-closed-outline'}
      size={20}
      color={isUnlocked ? 'primary' : 'outline'}
    />
  );

  return (
    <Screen title={t('supporter.title')}>
      <ScrollContent>
        <Hero
          picture={<Disc icon={isUnlocked ? 'heart' : 'heart-outline'} size={64} />}
          title={t(isUnlocked ? 'supporter.thanksTitle' : 'supporter.inviteTitle')}
          message={t(isUnlocked ? 'supporter.thanksMessage' : 'supporter.inviteMessage')}
        />
        <RowGroup>
          <RowContent
            icon="image-outline"
            title={t('supporter.sheetImages')}
            detail={t('supporter.sheetImagesDetail')}
            trailing={lockIcon}
          />
          <RowContent
            icon="grid-outline"
            title={t('supporter.answerExport')}
            detail={t('supporter.answerExportDetail')}
            trailing={lockIcon}
          />
        </RowGroup>
        {store.status === 'loading' && (
          <ActivityIndicator aria-label={t('supporter.loading')} size="large" color={colors.primary} />
        )}
        {store.status === 'ready' && <ProductList products={store.products} />}
        {store.status === 'noStore' && (
          <Notice
            icon="storefront-outline"
            title={t('supporter.noStoreTitle')}
            message={t('supporter.noStoreMessage')}
          />
        )}
        {store.status === 'unreachable' && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            title={t('supporter.unreachableTitle')}
            message={t('supporter.unreachableMessage')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
