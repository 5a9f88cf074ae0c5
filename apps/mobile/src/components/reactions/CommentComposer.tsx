import {
  commentApi,
  commentTextSchema,
  MAX_COMMENT_LENGTH,
  paramsOfTarget,
  topicOf,
  type ReactionTarget,
} from '@social-gym/domain/reactions';
import { useState, type ReactElement } from 'react';

import { IconButton, Row, TextField } from '@/components/ui';
import { call } from '@/data/api';
import { messageOf } from '@/data/api-failure';
import { createSavedStore } from '@/data/saved-store';
import { newId } from '@/services/ids';
import { pushService } from '@/sync/notifications';
import { makeStyles, spacing } from '@/theme';

import { reloadComments } from './comments';

/** The id changes with the text, so sending the same words again cannot post them twice. */
interface Draft {
  id: string;
  text: string;
}

/** By topic. What was typed outlasts a failure, leaving the screen and a restart. */
const useDrafts = createSavedStore<Record<string, Draft>>('comment-drafts', {});

function keepDraft(topic: string, text: string): void {
  useDrafts.setState(
    ({ [topic]: _earlier, ...others }) =>
      text ? { ...others, [topic]: { id: newId(), text } } : others,
    true,
  );
}

async function sendDraft(target: ReactionTarget, { id, text }: Draft): Promise<void> {
  await call(commentApi.put, { params: { id }, body: { ...paramsOfTarget(target), text } });
  const topic = topicOf(target);
  if (useDrafts.getState()[topic]?.id === id) keepDraft(topic, '');
  void pushService.register();
  await reloadComments(target);
}

interface CommentComposerProps {
  target: ReactionTarget;
  onSent(): void;
}

export function CommentComposer({ target, onSent }: CommentComposerProps): ReactElement {
  const styles = useStyles();
  const topic = topicOf(target);
  const draft = useDrafts((drafts) => drafts[topic]);
  const [isSending, setSending] = useState(false);
  const [failure, setFailure] = useState<string>();
  const text = draft?.text ?? '';
  const fault = commentTextSchema.safeParse(text).error?.issues[0]?.message;

  async function send(): Promise<void> {
    if (!draft) return;
    setSending(true);
    setFailure(undefined);
    await sendDraft(target, draft).then(onSent, (error) => setFailure(messageOf(error)));
    setSending(false);
  }

  return (
    <Row style={styles.bar}>
      <TextField
        label="Add a comment"
        grows
        limit={MAX_COMMENT_LENGTH}
        value={text}
        error={(text.trim() && fault) || failure}
        onChangeText={(typed) => {
          setFailure(undefined);
          keepDraft(topic, typed);
        }}
        style={styles.field}
      />
      <IconButton
        icon="arrow-up"
        label="Send"
        variant="primary"
        disabled={isSending || fault !== undefined}
        onPress={send}
        style={styles.send}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  field: { flex: 1 },
  send: { alignSelf: 'flex-start', marginTop: spacing.xxl - 2 },
}));
