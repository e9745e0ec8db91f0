import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Row } from './Row';
import { Text } from './Text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.small },
  title: { flex: 1 },
});
