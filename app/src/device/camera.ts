import { Problem } from '@feltbog/core/api/problem';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { JPEG_QUALITY, type PickPhotos, uploadSize } from './camera-types.ts';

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
  return (assets ?? []).map(({ uri, exif }) => ({ readTags: async () => exif ?? {}, toJpeg: () => toJpeg(uri) }));
};
