import { messageApi, type Message } from '@social-gym/domain/message';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { CopyButtons } from '@/components/templates/CopyButtons';
import { TemplateCard } from '@/components/templates/TemplateCard';
import { Button, Row, Stack, Text } from '@/components/ui';
import { call } from '@/data/api';
import type { UnsentMessage } from '@/sync/messages';
import { discardItems, retryParked, type OutboxItem } from '@/sync/outbox';
import { makeStyles, radii, spacing } from '@/theme';

import type { Line } from './useThread';

const CARD_WIDTH = 320;

function Words({ text, isOwn }: { text: string; isOwn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      <Text selectable variant="bodyLarge" tone={isOwn ? 'inverse' : 'text'}>
        {text}
      </Text>
    </View>
  );
}

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}

function Attachment({ message, isOwn }: { message: Message; isOwn: boolean }): ReactElement {
  const styles = useStyles();
  const { id, template } = message;
  if (!template) return <Note>A moderator hid this template.</Note>;
  return (
    <View style={styles.card}>
      <TemplateCard {...template} byline="Template">
        {!isOwn && (
          <CopyButtons
            source={template}
            askForCopy={() => call(messageApi.saveTemplate, { params: { id } })}
          />
        )}
      </TemplateCard>
    </View>
  );
}

function Unsent({ payload, subject, refusal }: OutboxItem<UnsentMessage>): ReactElement {
  return (
    <Stack gap="xs" align="flex-end">
      <Words isOwn text={'text' in payload ? payload.text : `Template: ${payload.templateName}`} />
      {refusal ? (
        <>
          <Text role="alert" variant="caption" tone="accent" align="right">
            {`Not sent. ${refusal.message}`}
          </Text>
          <Row wrap justify="flex-end">
            <Button
              size="small"
              variant="ghost"
              label="Delete"
              onPress={() => attempt(() => discardItems(subject))}
            />
            <Button
              size="small"
              variant="secondary"
              label="Try again"
              onPress={() => attempt(() => retryParked((item) => item.subject === subject))}
            />
          </Row>
        </>
      ) : (
        <Note>Pending</Note>
      )}
    </Stack>
  );
}

interface BubbleProps {
  line: Line;
  isOwn: boolean;
  /** Only the lifter's last message says whether it was read. */
  showsReceipt: boolean;
}

export function Bubble({ line, isOwn, showsReceipt }: BubbleProps): ReactElement {
  if ('unsent' in line) return <Unsent {...line.unsent} />;
  const { message, isRead } = line;
  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {message.text !== null && <Words text={message.text} isOwn={isOwn} />}
      {message.templateId !== null && <Attachment message={message} isOwn={isOwn} />}
      {showsReceipt && <Note>{isRead ? 'Read' : 'Sent'}</Note>}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.hero,
  },
  own: { backgroundColor: colors.text },
  received: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  card: { width: CARD_WIDTH, maxWidth: '100%' },
}));
