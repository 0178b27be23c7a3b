import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const SHORTER_SIDE = 512;

/** A photo from the library as a small JPEG in base64, or null if none was chosen. */
export const choosePhoto = async () => {
  const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (canceled) return null;
  const [{ uri, width, height }] = assets;
  try {
    const image = await ImageManipulator.manipulate(uri)
      .resize(width < height ? { width: SHORTER_SIDE } : { height: SHORTER_SIDE })
      .renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true })).base64;
  } catch (cause) {
    throw new Error('That file could not be read as a photo. Choose another.', { cause });
  }
};
