import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { createThumbnailPaths } from '@/services/forms/createThumbnailPaths';
import { PAGE_ORIGIN_MM, PAGE_SIZE_MM } from '@/services/forms/geometry';
import type { FormTemplate } from '@/types/forms';

const WIDTH = 72;
const HEIGHT = Math.round((WIDTH * PAGE_SIZE_MM.height) / PAGE_SIZE_MM.width);
const VIEW_BOX = `${-PAGE_ORIGIN_MM.x} ${-PAGE_ORIGIN_MM.y} ${PAGE_SIZE_MM.width} ${PAGE_SIZE_MM.height}`;
/** The printed 0.2 mm would be invisible at this size. */
const OUTLINE_WIDTH_MM = 0.7;

/** Paper is white in both themes. */
export const FormThumbnail = memo(function FormThumbnail({
  template,
}: {
  template: FormTemplate;
}): ReactElement {
  const { language } = useLocale();
  const { solids, outlines, textBars } = createThumbnailPaths(template, language);
  return (
    <View aria-hidden style={styles.paper}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={VIEW_BOX}>
        <Path d={textBars} fill={LIGHT_COLORS.outline} fillOpacity={0.55} />
        <Path d={outlines} fill="none" stroke={LIGHT_COLORS.textSecondary} strokeWidth={OUTLINE_WIDTH_MM} />
        <Path d={solids} fill={LIGHT_COLORS.text} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    backgroundColor: LIGHT_COLORS.surface,
    borderColor: LIGHT_COLORS.border,
    borderWidth: 1,
    borderRadius: 6,
  },
});
