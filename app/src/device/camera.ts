import { Problem } from '@feltbog/core/api/problem';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { JPEG_QUALITY, type PickedPhoto, type PickPhotos, uploadSize } from './camera-types.ts';

async function toJpeg(uri: string) {
  const original = await ImageManipulator.manipulate(uri)
    .renderAsync()
    .catch(() => {
      throw new Problem('photo_unreadable');
    });
  const resized = await ImageManipulator.manipulate(original).resize(uploadSize(original)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  original.release();
  resized.release();
  return new File(saved.uri).bytes();
}

const toPicked = (assets: ImagePicker.ImagePickerAsset[] | null): PickedPhoto[] =>
  (assets ?? []).map(({ uri, exif }) => ({ readTags: async () => exif ?? {}, toJpeg: () => toJpeg(uri) }));

/** Android may end the app while the camera is in front. The photo is then handed over at the next start. */
export async function takePendingPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? toPicked(result.assets) : [];
}

export const pickPhotos: PickPhotos = async (source, limit) => {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          selectionLimit: limit,
          exif: true,
        });
  return toPicked(assets);
};
