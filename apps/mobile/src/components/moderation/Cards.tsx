import type { Case, Decision, LogEntry } from '@social-gym/domain/moderation';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BusyButton } from '@/components/common/BusyButton';
import { timeAgo } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { Button, Card, Icon, Pill, Row, Stack, Text, type ButtonProps } from '@/components/ui';
import type { Playback } from '@/components/wall/usePlayback';
import { spacing } from '@/theme';

import { decide, DECISION_WORDS, undoDecision } from './decisions';
import { SubjectView } from './SubjectView';

const VARIANTS: Record<Decision, ButtonProps['variant']> = {
  dismiss: 'secondary',
  approve: 'secondary',
  hide: 'primary',
  strike: 'primary',
  ban: 'danger',
};

export function caseId({ targetType, targetId }: Case): string {
  return `${targetType}/${targetId}`;
}

export function CaseCard({ item, playback }: { item: Case; playback: Playback }): ReactElement {
  // It names the case, since the list reuses a card for the next one.
  const [busyId, setBusyId] = useState<string>();
  const id = caseId(item);

  async function take(decision: Decision): Promise<void> {
    setBusyId(id);
    await decide(item, decision);
    setBusyId(undefined);
  }

  const status = item.held ? (
    <Pill tone="warning" label="Held" />
  ) : (
    <Pill tone="danger" label={plural(item.reportCount, 'report')} />
  );
  return (
    <Card style={styles.card}>
      <SubjectView subject={item} rowId={id} since={item.openedAt} {...{ status, playback }} />
      <Stack gap="xs">
        {item.reasons.map(({ reason, count }) => (
          <Row key={reason}>
            <Icon name="flag-outline" size={14} tone="muted" />
            <Text variant="caption" tone="muted" style={styles.fill}>
              {count > 1 ? `${reason} × ${count}` : reason}
            </Text>
          </Row>
        ))}
      </Stack>
      <Row wrap>
        {item.decisions.map((decision) => (
          <Button
            key={decision}
            size="small"
            variant={VARIANTS[decision]}
            label={DECISION_WORDS[decision].verb}
            disabled={busyId === id}
            onPress={() => take(decision)}
            style={styles.decision}
          />
        ))}
      </Row>
    </Card>
  );
}

function nameOf(handle: string | null): string {
  return handle ? `@${handle}` : 'a former moderator';
}

export function LogCard({ item, playback }: { item: LogEntry; playback: Playback }): ReactElement {
  const { id, decision, moderatorHandle, undoneAt, undoneByHandle } = item;
  const { done } = DECISION_WORDS[decision];
  const status = <Pill tone={undoneAt ? 'neutral' : 'info'} label={undoneAt ? 'Undone' : done} />;
  return (
    <Card style={styles.card}>
      <SubjectView subject={item} rowId={id} since={item.createdAt} {...{ status, playback }} />
      <Row>
        <Text variant="caption" tone="muted" style={styles.fill}>
          {`${done} by ${nameOf(moderatorHandle)}`}
          {undoneAt && `\nUndone by ${nameOf(undoneByHandle)} · ${timeAgo(undoneAt)}`}
        </Text>
        {!undoneAt && (
          <BusyButton
            key={id}
            size="small"
            variant="secondary"
            label="Undo"
            onPress={() => undoDecision(id)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  fill: { flex: 1 },
  decision: { flexGrow: 1 },
});
