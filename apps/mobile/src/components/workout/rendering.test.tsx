import { act, fireEvent, screen } from '@testing-library/react-native';

import { newDevice } from '@/testing/device';
import { lifted, tap, train, valueOf } from '@/testing/workout-screens';

const mockRendered = new Set();

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/services/rest-alarm', () => ({ setRestAlarm: jest.fn() }));

// Every part of the screen draws a text or a number field, so these two see every render.
jest.mock('@/components/ui/Text', () => {
  const { Text } = jest.requireActual('@/components/ui/Text');
  return {
    Text(props) {
      mockRendered.add(typeof props.children === 'string' ? props.children : 'other text');
      return <Text {...props} />;
    },
  };
});
jest.mock('./editor/NumberField', () => {
  const { NumberField } = jest.requireActual('./editor/NumberField');
  return {
    NumberField(props) {
      mockRendered.add(props.label);
      return <NumberField {...props} />;
    },
  };
});

async function renderedBy(work) {
  mockRendered.clear();
  await work();
  return [...mockRendered];
}

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(async () => {
  jest.useFakeTimers();
  await newDevice();
  await lifted({ 'bench-press': '80x5 80x5 80x5', squat: '100x5 100x5' });
  await train('bench-press', 'squat');
  await wait(1000);
});
afterEach(() => jest.useRealTimers());

test('a tick renders its row, the row that comes next and the dock', async () => {
  const rendered = await renderedBy(() => tap('Complete set'));

  expect(rendered.filter((label) => /weight$/i.test(label))).toEqual([
    'Bench Press set 1 weight',
    'Bench Press set 2 weight',
    'Weight',
  ]);
  for (const still of ['Bench Press', 'Squat', 'Last time', 'Add set', 'Add exercise']) {
    expect(screen.getAllByText(still, { includeHiddenElements: true })).not.toHaveLength(0);
    expect(rendered).not.toContain(still);
  }
});

test('the clocks render only themselves', async () => {
  expect(await renderedBy(() => wait(60_000))).toEqual([]);
  expect(screen.getByText(/^1:01 · /)).toBeOnTheScreen();

  await tap('Complete set');
  expect(await renderedBy(() => wait(1000))).toEqual(['1:29', 'rest']);
});

test('a stepper repeats for as long as it is held', async () => {
  const more = screen.getByRole('button', { name: 'Increase weight' });
  fireEvent(more, 'longPress');
  await wait(350);
  fireEvent(more, 'pressOut');
  await wait(1000);

  expect(valueOf('Weight')).toBe('90');
});
