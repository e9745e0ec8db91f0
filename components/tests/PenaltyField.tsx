import type { ReactElement } from 'react';

import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useLocale } from '@/hooks/useLocale';
import { PENALTY_RULES, type PenaltyRule } from '@/types/tests';

const FRACTIONS: Record<PenaltyRule, string> = { none: '0', quarter: '¼', third: '⅓' };

interface PenaltyFieldProps extends FieldProps {
  penaltyRule: PenaltyRule;
  onChange(penaltyRule: PenaltyRule): void;
}

export function PenaltyField({ penaltyRule, onChange, ...fieldProps }: PenaltyFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <Field {...fieldProps}>
      <ChoiceTiles
        label={fieldProps.label}
        choices={PENALTY_RULES.map((rule) => ({
          value: rule,
          label: FRACTIONS[rule],
          detail: t(`common.penaltyRule.${rule}`),
        }))}
        selectedValue={penaltyRule}
        onSelect={onChange}
      />
    </Field>
  );
}
