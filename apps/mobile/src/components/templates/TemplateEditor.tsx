import { TEMPLATE_LIMITS } from '@social-gym/domain/template';
import { useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { goBack } from '@/components/common/navigation';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { ExercisePicker } from '@/components/exercises/ExercisePicker';
import {
  Button,
  RowGroup,
  Screen,
  SectionHeading,
  SwitchRow,
  Text,
  TextField,
  toast,
} from '@/components/ui';
import { newId } from '@/services/ids';
import { settingsOf } from '@/store/exercise-settings';
import { useMe } from '@/store/me';
import { saveTemplate, type OwnTemplate } from '@/sync/templates';

import { ItemEditor } from './ItemEditor';
import { readForm, toItemForm, type ItemForm, type TemplateForm } from './template-form';

const BLANK = { name: '', description: '', public: false, items: [] };

const AUDIENCES = {
  public: 'Any lifter can find it in the Library',
  followers: 'Your account is followers-only, so only your followers find it in the Library',
};

function newItem(exerciseId: string): ItemForm {
  return toItemForm({ exerciseId, sets: 3, reps: 8, restSec: settingsOf(exerciseId).restSec });
}

function moved(items: ItemForm[], item: ItemForm, to: number): ItemForm[] {
  const others = items.filter((each) => each !== item);
  return [...others.slice(0, to), item, ...others.slice(to)];
}

/** Without an id in `start`, it makes a new template. */
export function TemplateEditor({ start }: { start: Partial<OwnTemplate> }): ReactElement {
  const { privacy } = useMe();
  const [initial] = useState(() => {
    const items = (start.items ?? []).map(toItemForm);
    return { ...BLANK, id: newId(), ...start, items };
  });
  const [form, setForm] = useState<TemplateForm>(initial);
  const [isPicking, setPicking] = useState(false);
  const [wasSubmitted, setSubmitted] = useState(false);
  const leave = useLeaveGuard(form !== initial);
  const { items } = form;
  const change = (fields: Partial<TemplateForm>): void => setForm({ ...form, ...fields });
  const result = readForm(form);
  const errorOf = (field: keyof TemplateForm): string | undefined =>
    wasSubmitted
      ? result.error?.issues.find(({ path }) => path.join('.') === field)?.message
      : undefined;

  async function save(): Promise<void> {
    setSubmitted(true);
    // The field at fault may have scrolled out of view.
    if (!result.success) return toast(result.error.issues[0]!.message, { tone: 'danger' });
    if (!(await attempt(() => saveTemplate({ ...initial, ...result.data })))) return;
    leave();
    toast('Saved to your templates.', { tone: 'better' });
  }

  return (
    <Screen
      title={start.id ? 'Edit template' : 'New template'}
      onBack={goBack}
      footer={<Button label="Save template" onPress={save} />}
    >
      <TextField
        label="Name"
        limit={TEMPLATE_LIMITS.name}
        value={form.name}
        error={errorOf('name')}
        onChangeText={(name) => change({ name })}
      />
      <TextField
        multiline
        label="Description"
        limit={TEMPLATE_LIMITS.description}
        value={form.description}
        error={errorOf('description')}
        onChangeText={(description) => change({ description })}
      />
      <RowGroup>
        <SwitchRow
          title="Public"
          subtitle={AUDIENCES[privacy]}
          value={form.public}
          onChange={(value) => change({ public: value })}
        />
      </RowGroup>
      <SectionHeading title="Exercises" />
      {items.map((item, index) => (
        <ItemEditor
          key={item.key}
          item={item}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onChange={(next) => change({ items: items.map((each) => (each === item ? next : each)) })}
          onMove={(by) => change({ items: moved(items, item, index + by) })}
          onRemove={() => change({ items: items.filter((each) => each !== item) })}
        />
      ))}
      {errorOf('items') && <Text tone="accent">{errorOf('items')}</Text>}
      <Button
        variant="secondary"
        icon="add"
        label="Add exercise"
        onPress={() => setPicking(true)}
      />
      <ExercisePicker
        visible={isPicking}
        onClose={() => setPicking(false)}
        onPick={(ids) => change({ items: [...items, ...ids.map(newItem)] })}
      />
    </Screen>
  );
}
