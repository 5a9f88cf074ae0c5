import { mediaApi } from '@social-gym/domain/media';

import type { Feature } from '../../feature';
import { sendStoredFile } from '../../files/send';
import { refused } from '../../middlewares/authenticate';
import { removeFiles } from './media.files';
import { COPY_JOB, copyVideos, shutdownOf, SWEEP_JOB, sweepMedia } from './media.jobs';
import { findMediaIdsOf } from './media.queries';
import { openLink, setAvatar } from './media.service';
import { uploadMedia } from './media.upload';
import { createMediaProcessor } from './processing';

const UPLOADS_PER_MINUTE = 60;

export const media: Feature = {
  routes(router, context) {
    const processor = createMediaProcessor();
    router.app.addHook('preClose', async () => shutdownOf(context).abort());
    router.app.addHook('onClose', () => processor.close());

    router.on(
      mediaApi.upload,
      ({ viewer, request, query }) =>
        uploadMedia(context, processor, { viewer, request, ...query }),
      { perMinute: UPLOADS_PER_MINUTE },
    );
    router.on(mediaApi.file, async ({ params, query, request, reply }) => {
      const file = await openLink(context, { ...params, ...query });
      return sendStoredFile(request, reply, context.files, file);
    });
    router.on(mediaApi.setAvatar, async ({ viewer, body }) => {
      if (viewer.banned) throw refused('banned');
      await setAvatar(context, viewer.id, body.mediaId);
    });
  },

  jobs: [
    { name: SWEEP_JOB, cron: '*/30 * * * *', run: sweepMedia },
    { name: COPY_JOB, cron: '17 * * * *', run: copyVideos },
  ],

  reactions: {
    purge: async (context, trx, { userId }) =>
      removeFiles(context, await findMediaIdsOf(trx, userId)),
  },
};
