// Gets a picture from the photo library or the camera, scaled down. Permission is asked here and nowhere else.
import { Refusal } from '@aqb/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';

export type ImageOrigin = 'library' | 'camera';

/** Enough to read a photographed page when zoomed. */
const LONGEST_SIDE = 2000;
/** Diagrams and screenshots, which may be transparent and which JPEG would blur. */
const DRAWN = /^image\/(png|gif|svg)/;

const ORIGINS = {
  library: { ask: () => Picker.requestMediaLibraryPermissionsAsync(), open: Picker.launchImageLibraryAsync },
  camera: { ask: Picker.requestCameraPermissionsAsync, open: Picker.launchCameraAsync },
};

export interface ImageFile {
  uri: string;
  mimeType?: string;
}

export interface ScaledImage {
  uri: string;
  extension: 'png' | 'jpg';
  width: number;
  height: number;
}

/** Encoding it anew also applies its rotation and leaves out where it was taken. */
async function encode({ uri, mimeType = '' }: ImageFile): Promise<ScaledImage> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const size = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
  const image = Math.max(width, height) > LONGEST_SIDE ? await context.resize(size).renderAsync() : original;
  const drawn = DRAWN.test(mimeType);
  const saved = await image.saveAsync({
    format: drawn ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: drawn ? 1 : 0.8,
  });
  new Set([context, original, image]).forEach((held) => held.release());
  return { ...saved, extension: drawn ? 'png' : 'jpg' };
}

export const scaleDown = (file: ImageFile): Promise<ScaledImage> =>
  encode(file).catch(() => {
    throw new Refusal('That picture could not be read. Try a JPEG or PNG file.');
  });

export async function pickImage(origin: ImageOrigin): Promise<ScaledImage | 'cancelled' | 'denied'> {
  const { ask, open } = ORIGINS[origin];
  if (!(await ask()).granted) return 'denied';
  const [asset] = (await open({ mediaTypes: ['images'] })).assets ?? [];
  return asset ? scaleDown(asset) : 'cancelled';
}
