import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '@/components/common/navigation';
import { IconButton, Screen, Segmented } from '@/components/ui';
import { spacing } from '@/theme';

import { ExerciseList } from './ExerciseList';
import { SessionList } from './SessionList';

const VIEWS = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'exercises', label: 'Exercises' },
];

export function HistoryScreen(): ReactElement {
  const [view, setView] = useState('sessions');
  return (
    <Screen
      title="History"
      onBack={goBack}
      scroll={false}
      padded={false}
      actions={
        <IconButton
          icon="scale-outline"
          label="Bodyweight"
          variant="outlined"
          onPress={() => router.push('/bodyweight')}
        />
      }
    >
      <Segmented
        label="Show"
        options={VIEWS}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'sessions' ? <SessionList /> : <ExerciseList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
