import { messageTextSchema } from '@social-gym/domain/message';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { byName, sendTemplate } from '@/components/templates/actions';
import { choose, IconButton, Row, Stack, Text, toast } from '@/components/ui';
import { useFieldStyles } from '@/components/ui/Field';
import { createSavedStore } from '@/data/saved-store';
import { sendMessage } from '@/sync/messages';
import { useTemplates } from '@/sync/templates';
import { spacing, useColors } from '@/theme';

import { messageFieldProps } from './messageFieldProps';

/** What was typed and not sent, by recipient, so that leaving the thread loses nothing. */
const useDrafts = createSavedStore<Record<string, string | undefined>>('message-drafts', {});

async function chooseTemplate(recipientId: string): Promise<void> {
  const templates = byName(useTemplates.getState());
  if (templates.length === 0) {
    const action = { label: 'Templates', onPress: () => router.push('/templates') };
    return toast('You have no template to send yet.', { action });
  }
  const options = templates.map((value) => ({ value, label: value.name }));
  const template = await choose({ title: 'Send a template', options });
  if (template) await sendTemplate(recipientId, template);
}

export function Composer({ recipientId }: { recipientId: string }): ReactElement {
  const field = useFieldStyles();
  const colors = useColors();
  const text = useDrafts((drafts) => drafts[recipientId]) ?? '';
  const setText = (next: string): void => useDrafts.setState({ [recipientId]: next || undefined });
  const parsed = messageTextSchema.safeParse(text);
  const error = text.trim() === '' ? undefined : parsed.error?.issues[0]?.message;

  async function send(): Promise<void> {
    if (!parsed.success) return;
    setText('');
    if (!(await attempt(() => sendMessage(recipientId, { text: parsed.data })))) setText(text);
  }

  return (
    <Stack gap="xs" style={styles.composer}>
      {error && (
        <Text role="alert" variant="caption" tone="accent">
          {error}
        </Text>
      )}
      <Row align="flex-end">
        <IconButton
          icon="clipboard-outline"
          label="Send a template"
          variant="outlined"
          onPress={() => chooseTemplate(recipientId)}
        />
        <View style={[field.box, styles.box, Boolean(error) && field.invalid]}>
          <TextInput
            multiline
            {...messageFieldProps(text, send)}
            aria-label="Message"
            aria-invalid={Boolean(error)}
            placeholder="Message"
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={setText}
            style={[field.input, styles.input]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          disabled={!parsed.success}
          onPress={send}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  box: { flex: 1 },
  input: { maxHeight: 120 },
});
