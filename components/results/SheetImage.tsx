import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { type Colors, LIGHT_COLORS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { SHEET_REGION_MM } from '@/services/forms/regions';
import type { ResultDetails } from '@/services/results/resultDetails';
import {
  type AnnotationKind,
  listSheetAnnotations,
  type SheetAnnotation,
} from '@/services/results/sheetAnnotations';

import { StoredPicture } from './StoredPicture';

const RING_RADIUS_MM = 2.65;
const SYMBOL_CENTER_MM = 2.1;

// Each symbol is a path around the origin, in millimetres.
const APPEARANCES = {
  correct: { color: 'primary', symbol: 'M-.7 0-.2.5.7-.5', dashes: undefined },
  wrong: { color: 'danger', symbol: 'M-.5-.5.5.5M.5-.5-.5.5', dashes: undefined },
  uncertain: { color: 'middle', symbol: 'M0-.7V.1M0 .7V.71', dashes: undefined },
  expected: { color: 'primary', symbol: null, dashes: '1.1 0.75' },
  read: { color: 'outline', symbol: null, dashes: undefined },
} as const satisfies Record<AnnotationKind, unknown>;

function Annotation({ annotation, colors }: { annotation: SheetAnnotation; colors: Colors }): ReactElement {
  const { color, symbol, dashes } = APPEARANCES[annotation.kind];
  return (
    <G transform={`translate(${annotation.x} ${annotation.y})`}>
      <Circle
        r={RING_RADIUS_MM}
        fill="none"
        stroke={colors[color]}
        strokeWidth={0.6}
        strokeDasharray={dashes}
      />
      {symbol && (
        <G transform={`translate(${SYMBOL_CENTER_MM} ${-SYMBOL_CENTER_MM})`}>
          <Circle r={1.35} fill={colors[color]} />
          <Path d={symbol} fill="none" stroke={colors.surface} strokeWidth={0.36} strokeLinecap="round" />
        </G>
      )}
    </G>
  );
}

function LegendEntry({ kind, label }: { kind: AnnotationKind; label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={styles.legendEntry}>
      <Svg width={22} height={22} viewBox="-3.6 -3.6 7.2 7.2">
        <Annotation annotation={{ x: 0, y: 0, kind }} colors={colors} />
      </Svg>
      <Text variant="metadata" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

/** The supporter's image of the whole sheet, with the marks that were read. */
export function SheetImage({
  details,
  pictureKey,
}: {
  details: ResultDetails;
  pictureKey: string;
}): ReactElement {
  const { t } = useLocale();
  const { x, y, width, height } = SHEET_REGION_MM;
  const annotations = listSheetAnnotations(details.test, details.result);
  return (
    <>
      <StoredPicture
        pictureKey={pictureKey}
        regionMm={SHEET_REGION_MM}
        label={t('results.sheet.picture')}
        missingMessage={t('results.sheet.missing')}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`${x} ${y} ${width} ${height}`}
          style={StyleSheet.absoluteFill}
        >
          {annotations.map((annotation, index) => (
            // The paper is light in both themes.
            <Annotation key={index} annotation={annotation} colors={LIGHT_COLORS} />
          ))}
        </Svg>
      </StoredPicture>
      <Row isWrapping style={styles.legend}>
        <LegendEntry kind="correct" label={t('common.correct')} />
        <LegendEntry kind="wrong" label={t('common.wrong')} />
        <LegendEntry kind="expected" label={t('results.sheet.expected')} />
        <LegendEntry kind="read" label={t('results.sheet.read')} />
        {details.result.isProvisional && (
          <LegendEntry kind="uncertain" label={t('results.answers.uncertain')} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: SPACING.card },
  legendEntry: { gap: 4 },
});
