import { templateApi, type Template } from '@social-gym/domain/template';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { Button, Row, toast } from '@/components/ui';
import { refetch } from '@/data/queries';
import { copyOf, keepCopy, useTemplates, type OwnTemplate } from '@/sync/templates';

import { runTemplate } from './actions';

interface CopyButtonsProps {
  source: { id: string };
  askForCopy(): Promise<Template>;
}

/** Run and Save for a template that is not the lifter's. Once there is a copy, Run works offline. */
export function CopyButtons({ source, askForCopy }: CopyButtonsProps): ReactElement {
  const copy = useTemplates((templates) => copyOf(templates, source.id));

  async function makeCopy(): Promise<OwnTemplate> {
    const made = await keepCopy(askForCopy);
    void refetch(templateApi.library);
    return made;
  }

  const run = useMutation({
    mutationFn: () => attempt(async () => runTemplate(copy ?? (await makeCopy()))),
  });
  const save = useMutation({
    mutationFn: () => attempt(makeCopy),
    onSuccess: (isSaved) => isSaved && toast('Saved to your templates.', { tone: 'better' }),
  });

  return (
    <Row wrap>
      <Button
        variant="accent"
        icon="play"
        label="Run"
        loading={run.isPending}
        style={styles.button}
        onPress={() => run.mutate()}
      />
      <Button
        variant="secondary"
        icon={copy ? 'checkmark' : 'bookmark-outline'}
        label={copy ? 'In Mine' : 'Save'}
        disabled={Boolean(copy)}
        loading={save.isPending}
        style={styles.button}
        onPress={() => save.mutate()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
