import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { mediaSchema } from './media.schemas.ts';
import { storeUpload } from './media.service.ts';
import { getUploadDirectory } from './mediaFiles.ts';
import { receiveUpload } from './receiveUpload.ts';

export const mediaRoutes = [
  defineRoute({
    operationId: 'uploadMedia',
    summary: 'Upload a photo or a video',
    tags: ['Media'],
    method: 'post',
    path: '/media',
    multipartBody: z.object({ file: z.file() }),
    response: mediaSchema,
    status: 201,
    async handle({ userId, request }, context) {
      const uploadPath = await receiveUpload(
        request,
        getUploadDirectory(context.config.MEDIA_DIRECTORY),
      );
      return storeUpload(context, userId, uploadPath);
    },
  }),
];
