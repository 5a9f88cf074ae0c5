import { act, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { renderScreen } from '@/testing/device';
import { tap } from '@/testing/workout-screens';

import { chooseMedia } from './choose-media';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

test('denied photo access explains itself and leads to Settings', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderScreen(<></>);

  let choice;
  await act(async () => void (choice = chooseMedia(['photo', 'video'])));
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  await tap('Open Settings');

  expect(await choice).toBeNull();
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test.each([
  [60_080, null],
  [90_000, 'This video is 90 seconds long. The limit is 60 seconds.'],
])("a phone's video of %d ms meets the limit in seconds", async (duration, problem) => {
  const video = { uri: 'file:///squat.mov', type: 'video', width: 1080, height: 1920, duration };
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [video] });

  expect(await chooseMedia(['video'])).toMatchObject({ mediaType: 'video', problem });
});
