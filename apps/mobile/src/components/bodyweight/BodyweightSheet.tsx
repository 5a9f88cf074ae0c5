import { plainDateSchema } from '@social-gym/domain/api';
import { formatWeight, parseBodyweightKg } from '@social-gym/domain/weight';
import { useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { dayLabel, today } from '@/components/common/dates';
import { Button, DateField, Sheet, TextField, toast } from '@/components/ui';
import { useMe } from '@/store/me';
import { saveBodyweight, useBodyweights } from '@/sync/bodyweights';

interface BodyweightSheetProps {
  visible: boolean;
  onClose: () => void;
  /** A logged day to change or remove. Without it, the sheet adds one. */
  day?: string;
}

function dateFault(date: string): string | undefined {
  if (!plainDateSchema('Date').safeParse(date).success)
    return 'Choose the day that you weighed in.';
  return date > today() ? 'That day is still to come.' : undefined;
}

function WeighInForm({ day, onClose }: Omit<BodyweightSheetProps, 'visible'>): ReactElement {
  const { unit, bodyweightKg } = useMe();
  const log = useBodyweights();
  const loggedOn = (date?: string): number | undefined =>
    log.find((each) => each.date === date)?.weightKg;
  const [knownKg] = useState(loggedOn(day) ?? log.at(-1)?.weightKg ?? bodyweightKg);
  const knownText = knownKg ? formatWeight(knownKg, unit) : '';
  const [text, setText] = useState(knownText);
  const [date, setDate] = useState(day ?? today);
  const [wasTried, setTried] = useState(false);

  // A weight logged in the other unit is shown rounded, and confirming it must not move it.
  const isSame = Boolean(knownKg) && text === knownText;
  const weight = isSame ? { ok: true as const, value: knownKg! } : parseBodyweightKg(text, unit);
  const replacedKg = day ? undefined : loggedOn(date);

  async function save(): Promise<void> {
    setTried(true);
    if (!weight.ok || dateFault(date)) return;
    if (await attempt(() => saveBodyweight(date, weight.value))) onClose();
  }

  async function remove(): Promise<void> {
    if (!(await attempt(() => saveBodyweight(date, null)))) return;
    onClose();
    toast('Weigh-in removed', {
      action: { label: 'Undo', onPress: () => attempt(() => saveBodyweight(date, knownKg)) },
    });
  }

  return (
    <Sheet
      title={day ? dayLabel(day) : 'Log bodyweight'}
      onClose={onClose}
      footer={
        <>
          <Button label={isSame && !day ? `Confirm ${text} ${unit}` : 'Save'} onPress={save} />
          {day && <Button variant="ghost" label="Remove this day" onPress={remove} />}
        </>
      }
    >
      <TextField
        label="Bodyweight"
        suffix={unit}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={wasTried && !weight.ok ? weight.message : undefined}
      />
      {!day && (
        <DateField
          label="Date"
          value={date}
          max={today()}
          onChange={setDate}
          error={wasTried ? dateFault(date) : undefined}
          hint={
            replacedKg
              ? `This replaces that day’s ${formatWeight(replacedKg, unit)} ${unit}.`
              : undefined
          }
        />
      )}
    </Sheet>
  );
}

/** Logs a bodyweight. It opens on the latest one, so confirming that takes one tap. */
export function BodyweightSheet({ visible, ...form }: BodyweightSheetProps): ReactElement | null {
  return visible ? <WeighInForm {...form} /> : null;
}
