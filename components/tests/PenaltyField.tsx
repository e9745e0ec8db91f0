import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { useLocale } from '@/hooks/useLocale';
import { PENALTY_RULES, type PenaltyRule } from '@/types/tests';

interface PenaltyFieldProps extends FieldProps {
  penaltyRule: PenaltyRule;
  onChange(penaltyRule: PenaltyRule): void;
}

export function PenaltyField({ penaltyRule, onChange, ...fieldProps }: PenaltyFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} isWrapping>
        {PENALTY_RULES.map((rule) => (
          <Chip
            key={rule}
            label={t(`common.penaltyRule.${rule}`)}
            isSelected={rule === penaltyRule}
            onPress={() => onChange(rule)}
          />
        ))}
      </Row>
    </Field>
  );
}
