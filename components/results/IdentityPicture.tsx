import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { IDENTITY_REGION_MM } from '@/services/forms/regions';
import { findPictureKey } from '@/services/results/resultDetails';
import type { ResultPicture } from '@/types/results';

import { StoredPicture } from './StoredPicture';

interface IdentityPictureProps {
  pictures: ResultPicture[];
  missingMessage?: string;
}

/** The handwritten name and number. */
export function IdentityPicture({ pictures, missingMessage }: IdentityPictureProps): ReactElement {
  const { t } = useLocale();
  return (
    <StoredPicture
      pictureKey={findPictureKey(pictures, 'identity')}
      regionMm={IDENTITY_REGION_MM}
      label={t('review.student.picture')}
      missingMessage={missingMessage}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { maxWidth: 300 },
});
