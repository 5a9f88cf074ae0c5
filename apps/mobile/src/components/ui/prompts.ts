import { create } from 'zustand';

import type { IconName } from './Icon';

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type Choice<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  hint?: string;
  destructive?: boolean;
};

export type Choices<Value> = {
  title: string;
  message?: string;
  options: readonly Choice<Value>[];
  selected?: NoInfer<Value>;
};

export type Prompt =
  | (Confirmation & { kind: 'confirm'; answer: (confirmed: boolean) => void })
  | (Choices<unknown> & { kind: 'choose'; answer: (index: number) => void });

type OpenPrompt = { id: number; prompt: Prompt; dismiss: () => void };

export const usePrompt = create<{ open?: OpenPrompt }>(() => ({}));

let lastId = 0;

/** One prompt shows at a time. A new one dismisses the last, so a double tap cannot act twice. */
function ask<Answer>(
  dismissed: Answer,
  describe: (settle: (answer: Answer) => void) => Prompt,
): Promise<Answer> {
  usePrompt.getState().open?.dismiss();
  const id = ++lastId;
  return new Promise((resolve) => {
    function settle(answer: Answer): void {
      if (usePrompt.getState().open?.id === id) usePrompt.setState({ open: undefined });
      resolve(answer);
    }
    usePrompt.setState({
      open: { id, prompt: describe(settle), dismiss: () => settle(dismissed) },
    });
  });
}

/** Resolves to false when the sheet is dismissed. */
export function confirm(question: Confirmation): Promise<boolean> {
  return ask<boolean>(false, (answer) => ({ ...question, kind: 'confirm', answer }));
}

/** Resolves to undefined when the sheet is dismissed. */
export function choose<const Value>(question: Choices<Value>): Promise<Value | undefined> {
  return ask<Value | undefined>(undefined, (settle) => ({
    ...question,
    kind: 'choose',
    answer: (index) => settle(question.options[index]?.value),
  }));
}
