import { changeEntry, parseStep } from '@social-gym/domain/draft';
import { parseRestSec } from '@social-gym/domain/weight';
import type { ReactElement } from 'react';

import { formatClock } from '@/components/common/dates';
import { attempt } from '@/components/common/attempt';
import { Banner, Field, Segmented, Text } from '@/components/ui';
import { needsAlarmConsent, openAlarmSettings } from '@/services/exact-alarms';
import { rememberRest, rememberStep, rememberUnit } from '@/store/exercise-settings';

import { useChange } from '../editor/editor';
import type { Guide } from '../editor/useGuide';
import { LiveSheet } from './LiveSheet';
import { SettingField } from './SettingField';

interface SettingsSheetProps {
  entryId: string;
  guide: Guide;
  onClose(): void;
}

const UNITS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;
const USUAL_RESTS = [0, 60, 90, 120, 180, 300];
const USUAL_STEPS = { kg: [0.5, 1, 1.25, 2, 2.5, 5], lb: [1, 2.5, 5, 10, 15] };

export function SettingsSheet({ entryId, guide, onClose }: SettingsSheetProps): ReactElement {
  const change = useChange();
  const { exercise, unit, step, restSec } = guide;
  return (
    <LiveSheet title={exercise.name} onClose={onClose}>
      <Text tone="muted">This device remembers these for the exercise.</Text>
      <SettingField
        label="Rest"
        suffix="s"
        value={restSec}
        presets={USUAL_RESTS}
        presetLabel={(seconds) => (seconds === 0 ? 'Off' : formatClock(seconds))}
        parse={parseRestSec}
        onChange={(seconds) => {
          rememberRest(exercise.id, seconds);
          change((draft) => changeEntry(draft, entryId, () => ({ restSec: seconds })));
        }}
      />
      {needsAlarmConsent() && (
        <Banner
          icon="alarm-outline"
          message="A locked phone ends your rest on time only if Social Gym may set alarms."
          action={{ label: 'Allow alarms', onPress: () => attempt(openAlarmSettings) }}
        />
      )}
      <Field label="Unit">
        <Segmented
          label="Unit"
          options={UNITS}
          value={unit}
          onChange={(next) => rememberUnit(exercise.id, next)}
        />
      </Field>
      <SettingField
        key={unit}
        label="Step"
        suffix={unit}
        value={step}
        presets={USUAL_STEPS[unit]}
        parse={(text) => parseStep(text, unit)}
        onChange={(next) => rememberStep(exercise.id, unit, next)}
      />
    </LiveSheet>
  );
}
