import type { ResultEdit } from '@/services/results/editResult';
import type { ResultDetails } from '@/services/results/resultDetails';

export interface ItemProps {
  details: ResultDetails;
  onResolve(edit: ResultEdit): void;
}
