import { randomUUID } from 'node:crypto';
import { LIMITS } from '#rules/limits.js';
import { inTurn } from '../db/inTurn.js';
import { invalidInput } from '../http/Refusal.js';

const SIDE = 512;
const LOADERS = ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'];

// Loaded on first use: it is large, and few requests need it.
const loadSharp = async () => {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  return sharp;
};

// Only pixels are written out, so the place and device that a photo records are left behind.
const redraw = async (upload) => {
  const sharp = await loadSharp();
  try {
    return await sharp(upload, { limitInputPixels: LIMITS.photoPixels, autoOrient: true })
      .resize(SIDE, SIDE)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw invalidInput({
      image: `Choose a JPEG, PNG or WebP photo of at most ${LIMITS.photoPixels / 1e6} megapixels.`,
    });
  }
};

/** Photos live in the database, so that every server process and every backup has them. */
export const replacePhoto = async ({ db }, cleanerId, upload) => {
  const image = upload && (await redraw(upload));
  const photoId = upload && randomUUID();
  return inTurn(db, cleanerId, async (trx, cleaner) => {
    await trx.deleteFrom('photos').where('cleanerId', '=', cleanerId).execute();
    if (image) await trx.insertInto('photos').values({ id: photoId, cleanerId, image }).execute();
    await trx.updateTable('cleaners').set({ photoId }).where('id', '=', cleanerId).execute();
    return { ...cleaner, photoId };
  });
};
