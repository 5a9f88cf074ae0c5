import { templateApi, type Template } from '@social-gym/domain/template';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { BusyButton } from '@/components/common/BusyButton';
import { Row, toast } from '@/components/ui';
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

  async function save(): Promise<void> {
    if (await attempt(makeCopy)) toast('Saved to your templates.', { tone: 'better' });
  }

  return (
    <Row wrap>
      <BusyButton
        variant="accent"
        icon="play"
        label="Run"
        style={styles.button}
        onPress={() => attempt(async () => runTemplate(copy ?? (await makeCopy())))}
      />
      <BusyButton
        variant="secondary"
        icon={copy ? 'checkmark' : 'bookmark-outline'}
        label={copy ? 'In Mine' : 'Save'}
        disabled={Boolean(copy)}
        style={styles.button}
        onPress={save}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
