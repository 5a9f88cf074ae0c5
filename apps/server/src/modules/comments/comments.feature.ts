import { commentApi, targetOfParams } from '@social-gym/domain/reactions';

import type { Feature } from '../../feature';
import { deleteComment, listComments, putComment, reportableComment } from './comments.service';

export const comments: Feature = {
  routes(router, context) {
    router.on(commentApi.list, ({ viewer, params, query }) =>
      listComments(context, viewer, targetOfParams(params), query),
    );
    router.on(commentApi.put, ({ viewer, params, body }) =>
      putComment(context, viewer, { ...body, id: params.id }),
    );
    router.on(commentApi.delete, ({ viewer, params }) =>
      deleteComment(context, viewer.id, params.id),
    );
  },
  reportables: [reportableComment],
};
