import { fireEvent, render, screen } from '@testing-library/react-native';

import { Avatar, Button, DateField, Screen, SwitchRow, TextField } from '.';

test('the counter counts code points and leaves long text whole', () => {
  render(<TextField label="Caption" limit={2} value="💪💪💪" />);
  expect(screen.getByText('3/2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption').props.maxLength).toBeUndefined();
});

test('a password is hidden until it is revealed', () => {
  render(<TextField label="Password" password value="secret" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a loading button cannot be pressed again', () => {
  const save = jest.fn();
  render(<Screen title="Profile" footer={<Button label="Save" loading onPress={save} />} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(save).not.toHaveBeenCalled();
});

test('a switch row reports the opposite of its value', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Post to followers" value onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Post to followers', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test.each([0, 23])('a day picked at hour %i stays that calendar day', (hour) => {
  const onChange = jest.fn();
  render(<DateField label="Birth date" value="1996-02-29" onChange={onChange} />);
  expect(screen.getByText('29 February 1996')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Birth date' }));
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  fireEvent(picker, 'valueChange', {}, new Date(1999, 11, 31, hour, 30));
  expect(onChange).toHaveBeenLastCalledWith('1999-12-31');
});

test.each([
  ['@deadlift_daily', 'DD'],
  ['You', 'YO'],
  ['💪 lifter', '💪L'],
])('the initials of %s are %s', (name, initials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeTruthy();
});
