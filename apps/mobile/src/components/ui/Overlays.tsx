import type { ReactElement } from 'react';

import { Button } from './Button';
import { Stack } from './Flex';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { usePrompt, type Prompt } from './prompts';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useAnyLayerOpen } from './useLayerOrder';

/** Draws `confirm`, `choose` and `toast`. The root layout mounts it once, after the screens. */
export function Overlays(): ReactElement {
  const open = usePrompt((state) => state.open);
  const covered = useAnyLayerOpen();
  return (
    <>
      <ToastHost covered={covered} />
      {open && (
        <Sheet key={open.id} title={open.prompt.title} onClose={open.dismiss}>
          {open.prompt.message ? <Text tone="muted">{open.prompt.message}</Text> : null}
          <Answers prompt={open.prompt} />
        </Sheet>
      )}
    </>
  );
}

function Answers({ prompt }: { prompt: Prompt }): ReactElement {
  if (prompt.kind === 'confirm') {
    return (
      <Stack gap="sm">
        <Button
          label={prompt.confirmLabel}
          variant={prompt.destructive ? 'danger' : 'primary'}
          onPress={() => prompt.answer(true)}
        />
        <Button
          label={prompt.cancelLabel ?? 'Cancel'}
          variant="secondary"
          onPress={() => prompt.answer(false)}
        />
      </Stack>
    );
  }
  return (
    <RowGroup>
      {prompt.options.map(({ value, label, icon, hint, destructive }, index) => {
        const selected = prompt.selected !== undefined && value === prompt.selected;
        return (
          <ListRow
            key={index}
            title={label}
            subtitle={hint}
            icon={icon}
            destructive={destructive}
            aria-current={selected}
            accessibilityState={{ selected }}
            trailing={selected && <Icon name="checkmark" tone="accent" />}
            onPress={() => prompt.answer(index)}
          />
        );
      })}
    </RowGroup>
  );
}
