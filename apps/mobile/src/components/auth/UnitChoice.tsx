import type { Unit } from '@social-gym/domain/weight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Segmented } from '@/components/ui';

const UNITS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

export function UnitChoice(props: { value: Unit; onChange(unit: Unit): void }): ReactElement {
  return <Segmented label="Unit" options={UNITS} style={styles.choice} {...props} />;
}

const styles = StyleSheet.create({ choice: { minWidth: 120 } });
