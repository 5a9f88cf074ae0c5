import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { NotificationToasts } from '@/components/shell/NotificationToasts';
import { screenLayout } from '@/components/shell/screenLayout';

// A screen that is opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  return (
    <>
      <Stack
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, title: 'Social Gym' }}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <NotificationToasts />
    </>
  );
}
