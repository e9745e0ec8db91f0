import type { Score } from '@/types/results';
import type { TestDetails } from '@/types/tests';

/** With a weight of 1, points equal the net and are not shown. */
export function isWeighted(test: TestDetails): boolean {
  return test.pointPerQuestion !== 1;
}

/** Returns net × pointPerQuestion, in thousandths like Score.netThousandths. */
export function computePointsThousandths(test: TestDetails, score: Score): number {
  return Math.round(score.netThousandths * test.pointPerQuestion);
}
