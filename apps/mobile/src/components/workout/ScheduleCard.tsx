import { readSchedule, type Schedule } from '@social-gym/domain/draft';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { today } from '@/components/common/dates';
import { Card, DateField, Row, TextField, TimeField } from '@/components/ui';

import { useChange, useDraft } from './editor/editor';

/** When a past workout took place. */
export function ScheduleCard(): ReactElement | null {
  const change = useChange();
  const { schedule, badField, message } = useDraft((draft) => {
    const reading = draft.past && readSchedule(draft, draft.past, Date.now());
    const refusal = reading?.ok === false ? reading : undefined;
    return { schedule: draft.past?.schedule, badField: refusal?.field, message: refusal?.message };
  });
  if (!schedule) return null;

  const fieldOf = (field: keyof Schedule): { value: string; error?: string } => ({
    value: schedule[field],
    error: field === badField ? message : undefined,
  });
  const setter = (field: keyof Schedule) => (value: string) =>
    change(({ past, ...draft }) => ({
      ...draft,
      past: past && { ...past, schedule: { ...past.schedule, [field]: value } },
    }));

  return (
    <Card>
      <DateField label="Date" max={today()} {...fieldOf('date')} onChange={setter('date')} />
      <Row align="flex-start">
        <TimeField
          label="Start"
          style={styles.time}
          {...fieldOf('time')}
          onChange={setter('time')}
        />
        <TextField
          label="Duration"
          suffix="min"
          inputMode="numeric"
          selectTextOnFocus
          style={styles.minutes}
          {...fieldOf('minutes')}
          onChangeText={setter('minutes')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flex: 3 }, minutes: { flex: 2 } });
