import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { LIMITS } from '#rules/limits.js';
import { bodyOf, openMarket, problemsOf } from '#testing/openMarket.js';

const plain = (background, width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background } });

const openWithCamera = async (t) => {
  const { server, cleaner } = await openMarket(t);
  const upload = (file) => cleaner.put('/profile/photo', { image: file.toString('base64') });
  const download = (url) => server.app.inject(url);
  const served = async (file) => (await download((await bodyOf(upload(file))).photoUrl)).rawPayload;
  return { cleaner, upload, download, served };
};

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} photo is served as a small JPEG with no trace of place or camera`, async (t) => {
    const { served } = await openWithCamera(t);
    const exif = { IFD0: { Make: 'TellTale' }, IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 53/1 10/1' } };
    const original = await plain('red').withExif(exif).toFormat(format).toBuffer();
    assert.ok(original.includes('TellTale'));
    const photo = await served(original);
    const facts = await sharp(photo).metadata();
    assert.deepEqual(
      [facts.format, facts.width, facts.height, facts.exif, facts.xmp, photo.includes('TellTale')],
      ['jpeg', 512, 512, undefined, undefined, false],
    );
  });
}

test('a photo taken sideways is turned upright before its orientation tag goes', async (t) => {
  const { served } = await openWithCamera(t);
  const blackOnTheLeft = plain('black', 300, 600).extend({ right: 300, background: 'white' });
  const photo = await served(await blackOnTheLeft.withMetadata({ orientation: 6 }).jpeg().toBuffer());
  const greys = await sharp(photo).greyscale().raw().toBuffer();
  const [topRight, bottomLeft] = [greys[511], greys[511 * 512]];
  assert.deepEqual([topRight < 20, bottomLeft > 235], [true, true]);
});

test('a file that is no photo, is cut short or is too large is refused, and the old photo stays', async (t) => {
  const { cleaner, upload } = await openWithCamera(t);
  const good = await plain('red').jpeg().toBuffer();
  const { photoUrl } = await bodyOf(upload(good));
  for (const file of [
    Buffer.alloc(0),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    good.subarray(0, good.length / 2),
    await plain('red', 9, 9).gif().toBuffer(),
    await plain('red', 7100, 7100).jpeg({ optimiseCoding: false }).toBuffer(),
  ]) {
    assert.deepEqual(await problemsOf(upload(file)), {
      image: 'Choose a JPEG, PNG or WebP photo of at most 50 megapixels.',
    });
  }
  assert.equal((await upload(Buffer.alloc(LIMITS.photoBytes + 1000))).status, 413);
  assert.equal((await bodyOf(cleaner.get('/profile'))).photoUrl, photoUrl);
});

test('a photo that is replaced or removed is no longer served', async (t) => {
  const { cleaner, upload, download } = await openWithCamera(t);
  const file = await plain('red').png().toBuffer();
  const [first, second] = [await bodyOf(upload(file)), await bodyOf(upload(file))];
  const statuses = () =>
    Promise.all([first, second].map(async ({ photoUrl }) => (await download(photoUrl)).statusCode));
  assert.deepEqual(await statuses(), [404, 200]);
  assert.equal((await bodyOf(cleaner.delete('/profile/photo'))).photoUrl, null);
  assert.deepEqual(await statuses(), [404, 404]);
});
