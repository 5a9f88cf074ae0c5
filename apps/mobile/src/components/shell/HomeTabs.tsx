import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { MiniPlayer } from '@/components/music/MiniPlayer';
import { TabBar, type Tab } from '@/components/ui';
import { ResumeBar } from '@/components/workout/ResumeBar';

const tabs: Tab[] = [
  { key: 'index', label: 'Log', icon: 'barbell-outline', activeIcon: 'barbell' },
  { key: 'feed', label: 'Feed', icon: 'people-outline', activeIcon: 'people' },
  { key: 'wall', label: 'Wall', icon: 'images-outline', activeIcon: 'images' },
  { key: 'leaderboard', label: 'Leaderboard', icon: 'podium-outline', activeIcon: 'podium' },
  { key: 'profile', label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
];

export function HomeTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, title: 'Social Gym' }}
      tabBar={({ state, navigation }) => {
        const active = state.routes[state.index];
        const select = (name: string): void => {
          const route = state.routes.find((each) => each.name === name);
          // A list scrolls to its top when it hears that its own tab was pressed.
          navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
          if (route !== active) navigation.navigate(name, route?.params);
        };
        return (
          <>
            <ResumeBar />
            <MiniPlayer />
            <TabBar tabs={tabs} activeKey={active?.name} onSelect={select} />
          </>
        );
      }}
    >
      {tabs.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}
