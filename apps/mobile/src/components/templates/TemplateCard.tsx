import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatClock } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { Button, Card, Row, Stack, Text } from '@/components/ui';

const FIRST_LINES = 6;

interface TemplateCardProps {
  id: string;
  name: string;
  description: string;
  items: { name: string; sets: number; reps: number; restSec: number }[];
  byline: string;
  /** Beside the name. */
  control?: ReactNode;
  children?: ReactNode;
}

export function TemplateCard(props: TemplateCardProps): ReactElement {
  const { id, name, description, items, byline, control, children } = props;
  // An id and not a flag, since a list reuses its cards.
  const [openedId, setOpenedId] = useState<string>();
  const shown = openedId === id ? items : items.slice(0, FIRST_LINES);
  return (
    <Card role="group" aria-label={name}>
      <Row align="flex-start">
        <Stack gap="xs" grow>
          <Text variant="heading" level={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {byline}
          </Text>
        </Stack>
        {control}
      </Row>
      {description !== '' && <Text tone="muted">{description}</Text>}
      <Stack gap="xs">
        {shown.map((item, index) => (
          <Row key={index}>
            <Text style={styles.name}>{item.name}</Text>
            <Text variant="figureSmall">{`${item.sets} × ${item.reps}`}</Text>
            <Text variant="caption" tone="muted" align="right" style={styles.rest}>
              {item.restSec > 0 ? `${formatClock(item.restSec)} rest` : 'no timer'}
            </Text>
          </Row>
        ))}
        {shown.length < items.length && (
          <Button
            size="small"
            variant="ghost"
            label={`Show ${plural(items.length - shown.length, 'more exercise')}`}
            onPress={() => setOpenedId(id)}
          />
        )}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, rest: { minWidth: 54 } });
