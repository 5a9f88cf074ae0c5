import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button, choose, confirm, Overlays, Sheet, toast } from '.';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const discard = { title: 'Discard workout?', confirmLabel: 'Discard' };

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Discard', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s answers a confirmation with %s', async (button, expected) => {
  render(<Overlays />);
  let answer;
  act(() => void (answer = confirm(discard)));
  await press(button);
  expect(await answer).toBe(expected);
  expect(screen.queryByText(discard.title)).toBeNull();
});

test('a double tap asks once and acts once', async () => {
  render(<Overlays />);
  let answers;
  act(() => void (answers = Promise.all([confirm(discard), confirm(discard)])));
  await press('Discard');
  expect(await answers).toEqual([false, true]);
});

test('a choice, a confirmation and a toast follow each other over an open sheet', async () => {
  const undo = jest.fn();
  async function edit() {
    const rest = await choose({ title: 'Rest', options: [{ value: 0, label: 'No rest' }] });
    if (await confirm(discard)) toast(`Rest ${rest}`, { action: { label: 'Undo', onPress: undo } });
  }
  render(
    <>
      <Sheet title="Set" onClose={jest.fn()}>
        <Button label="Edit" onPress={() => void edit()} />
      </Sheet>
      <Overlays />
    </>,
  );
  await press('Edit');
  await press('No rest');
  await press('Discard');
  expect(screen.getAllByText('Rest 0', { includeHiddenElements: true })).toHaveLength(1);
  await press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Rest 0')).toBeNull();
});

test('a toast leaves by itself', () => {
  render(<Overlays />);
  act(() => toast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a sheet that opens under a toast does not give it more time', () => {
  render(<Overlays />);
  act(() => toast('Saved'));
  act(() => jest.advanceTimersByTime(3000));
  act(() => void confirm(discard));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
});
