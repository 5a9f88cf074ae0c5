import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { ExercisePicker } from '@/components/exercises/ExercisePicker';
import { SaveFailureBanner } from '@/components/sync/SaveFailureBanner';
import { Button, EmptyState, Screen } from '@/components/ui';
import { spacing } from '@/theme';

import { loadMotion } from '../animations';
import { Dock } from '../dock/Dock';
import { DetailsSheet } from '../sheets/DetailsSheet';
import { EditorContext, useDraft, useEditor, type Editor } from './editor';
import { EditorHeader } from './EditorHeader';
import { addExercises } from './exercise-menu';
import { ExerciseCard } from './ExerciseCard';
import { RevealContext, useRevealing } from './reveal';

interface WorkoutEditorProps {
  editor: Editor;
  onSave(): void;
  above?: ReactNode;
  below?: ReactNode;
}

function Exercises(): ReactElement {
  const ids = useDraft(({ entries }) => entries.map(({ id }) => id));
  return (
    <>
      {ids.map((id) => (
        <ExerciseCard key={id} entryId={id} />
      ))}
      {ids.length === 0 && (
        <EmptyState
          icon="barbell-outline"
          title="What are you lifting?"
          message="Add an exercise. If you have done it before, last time’s numbers come with it."
        />
      )}
    </>
  );
}

function Actions(): ReactElement {
  const editor = useEditor();
  const isEmpty = useDraft(({ entries }) => entries.length === 0);
  const [sheet, setSheet] = useState<'picker' | 'details' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <Button
        label="Add exercise"
        icon="add"
        variant={isEmpty ? 'primary' : 'accent'}
        size="large"
        onPress={() => setSheet('picker')}
      />
      <Button
        label="Name and note"
        icon="create-outline"
        variant="secondary"
        onPress={() => setSheet('details')}
      />
      <ExercisePicker
        visible={sheet === 'picker'}
        onClose={close}
        onPick={(ids) => attempt(() => addExercises(editor, ids))}
      />
      {sheet === 'details' && <DetailsSheet onClose={close} />}
    </>
  );
}

/** The one editor, for the live workout and for past ones. */
export function WorkoutEditor({ editor, onSave, above, below }: WorkoutEditorProps): ReactElement {
  const { reveal, scroller, content, scrollProps } = useRevealing();
  useEffect(loadMotion, []);
  return (
    <EditorContext value={editor}>
      <Screen
        scroll={false}
        padded={false}
        header={<EditorHeader onSave={onSave} />}
        banner={<SaveFailureBanner />}
        footer={<Dock />}
      >
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          // A browser would also drop the keyboard when the list scrolls itself to the field.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          {...scrollProps}
        >
          <View ref={content} collapsable={false} style={styles.content}>
            {above}
            <RevealContext value={reveal}>
              <Exercises />
            </RevealContext>
            <Actions />
            {below}
          </View>
        </ScrollView>
      </Screen>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 1 },
});
