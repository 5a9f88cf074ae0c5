import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { NotificationToasts } from '@/components/shell/NotificationToasts';

// A screen that is opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false, title: 'Social Gym' }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <NotificationToasts />
    </>
  );
}
