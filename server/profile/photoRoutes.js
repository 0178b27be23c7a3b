import { z } from 'zod';
import { LIMITS } from '#rules/limits.js';
import { PUBLIC } from '../http/guardRoutes.js';
import { notFound } from '../http/Refusal.js';
import { idParams } from '../http/schemas.js';
import { replacePhoto } from './photos.js';
import { presentProfile, profileReply } from './presentProfile.js';

const uploadBody = z.object({ image: z.string().describe('A JPEG, PNG or WebP file, in base64') });
const BODY_LIMIT = Math.ceil((LIMITS.photoBytes * 4) / 3) + 100;

export const photoRoutes = (app, context) => {
  const response = { 200: profileReply };

  app.put(
    '/profile/photo',
    { bodyLimit: BODY_LIMIT, schema: { body: uploadBody, response } },
    async (request) => {
      const upload = Buffer.from(request.body.image, 'base64');
      return presentProfile(context, await replacePhoto(context, request.cleanerId, upload));
    },
  );

  app.delete('/profile/photo', { schema: { response } }, async (request) =>
    presentProfile(context, await replacePhoto(context, request.cleanerId, null)),
  );

  // Customers see profile photos too. A new photo gets a new id, so each can be cached for good.
  app.get('/photos/:id', { config: PUBLIC, schema: { params: idParams } }, async ({ params }, reply) => {
    const photo = await context.db
      .selectFrom('photos')
      .select('image')
      .where('id', '=', params.id)
      .executeTakeFirst();
    if (!photo) throw notFound('photo');
    reply.headers({
      'Cache-Control': 'max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    return reply.type('image/jpeg').send(photo.image);
  });
};
