import { attempt } from '@/components/common/attempt';
import { startWorkout } from '@/components/workout/start';
import { sendMessage } from '@/sync/messages';
import type { OwnTemplate, TemplatesById } from '@/sync/templates';

export function byName(templates: TemplatesById): OwnTemplate[] {
  return Object.values(templates).sort((a, b) => a.name.localeCompare(b.name));
}

export function runTemplate({ id, name, items }: OwnTemplate): Promise<void> {
  return startWorkout({ name, templateId: id, fill: 'last-time', exercises: items });
}

export function sendTemplate(recipientId: string, { id, name }: OwnTemplate): Promise<boolean> {
  return attempt(() => sendMessage(recipientId, { templateId: id, templateName: name }));
}
