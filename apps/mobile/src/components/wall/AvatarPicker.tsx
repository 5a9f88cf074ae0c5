import { mediaApi } from '@social-gym/domain/media';
import { useState, type ReactElement } from 'react';

import { Avatar, Banner, Button, Row, Stack } from '@/components/ui';
import { call } from '@/data/api';
import { messageOf } from '@/data/api-failure';
import { appendFile } from '@/services/form-file';
import type { PickedMedia } from '@/services/media-picker';
import { fileToSend } from '@/services/media-preparation';
import { refreshMe, useMe } from '@/store/me';

import { chooseMedia } from './choose-media';

async function upload(photo: PickedMedia): Promise<string> {
  if (photo.problem) throw new Error(photo.problem);
  const form = new FormData();
  await appendFile(form, 'file', await fileToSend(photo));
  return (await call(mediaApi.upload, { query: {}, form })).id;
}

async function saveAvatar(photo: PickedMedia | null): Promise<void> {
  await call(mediaApi.setAvatar, { body: { mediaId: photo && (await upload(photo)) } });
  await refreshMe();
}

/** The lifter's own avatar, saved as soon as it is picked. It works during Onboarding too. */
export function AvatarPicker(): ReactElement {
  const { displayName, email, avatarUrl } = useMe();
  const [isSaving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const save = async (photo: PickedMedia | null): Promise<void> => {
    setSaving(true);
    setProblem(await saveAvatar(photo).then(() => null, messageOf));
    setSaving(false);
  };

  const pick = async (): Promise<void> => {
    const photo = await chooseMedia(['photo']);
    if (photo) await save(photo);
  };

  return (
    <Stack gap="sm">
      <Row gap="md" wrap>
        <Avatar name={displayName ?? email.replace(/@.*/, '')} uri={avatarUrl} size={64} />
        <Button
          variant="secondary"
          size="small"
          icon="image-outline"
          label={avatarUrl ? 'Change photo' : 'Add a photo'}
          loading={isSaving}
          onPress={pick}
        />
        {avatarUrl && !isSaving ? (
          <Button variant="ghost" size="small" label="Remove photo" onPress={() => save(null)} />
        ) : null}
      </Row>
      {problem ? <Banner tone="danger" message={problem} /> : null}
    </Stack>
  );
}
