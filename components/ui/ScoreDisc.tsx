import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

import { Disc } from './Disc';

export function getScoreTone(scoreHundredths: number): Tone {
  if (scoreHundredths >= 7000) return 'success';
  return scoreHundredths >= 5000 ? 'warning' : 'danger';
}

interface ScoreDiscProps {
  scoreHundredths: number | null;
  size?: number;
}

/** Shows the score's whole part, so that 49.50 never appears as a passing 50. */
export function ScoreDisc({ scoreHundredths, size }: ScoreDiscProps): ReactElement {
  const { t, formatScore } = useLocale();
  if (scoreHundredths === null) {
    return <Disc text="–" tone="neutral" size={size} accessibilityLabel={t('common.noScore')} />;
  }
  return (
    <Disc
      text={String(Math.floor(scoreHundredths / 100))}
      tone={getScoreTone(scoreHundredths)}
      size={size}
      accessibilityLabel={t('common.score', { score: formatScore(scoreHundredths) })}
    />
  );
}
