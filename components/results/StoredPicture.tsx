import { type ReactElement, type ReactNode, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useAppContext } from '@/hooks/useAppContext';
import { useTheme } from '@/hooks/useTheme';
import type { Rectangle } from '@/types/forms';

interface StoredPictureProps {
  /** A MediaStore key. null when no picture was stored. */
  pictureKey: string | null;
  /** The part of the form that the picture covers. */
  regionMm: Rectangle;
  label: string;
  /** Shown when the picture is not stored or does not load. */
  missingMessage?: string;
  /** Drawn over the picture. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function StoredPicture({
  pictureKey,
  regionMm,
  label,
  missingMessage,
  children,
  style,
}: StoredPictureProps): ReactElement | null {
  const { mediaStore } = useAppContext();
  const { colors } = useTheme();
  const [failedKey, setFailedKey] = useState<string | null>(null);
  if (pictureKey === null || pictureKey === failedKey) {
    return missingMessage ? <Notice tone="neutral" icon="image-outline" message={missingMessage} /> : null;
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted, borderColor: colors.border }, style]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ aspectRatio: regionMm.width / regionMm.height }}
      >
        <Image
          source={{ uri: mediaStore.url(pictureKey) }}
          resizeMode="stretch"
          onError={() => setFailedKey(pictureKey)}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: 12,
    overflow: 'hidden',
  },
});
