import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Row } from './Flex';
import { Text } from './Text';
import type { Action } from './action';

type SectionHeadingProps = { title: string; action?: Action };

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {action && <Button variant="ghost" size="small" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  action: { marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
});
