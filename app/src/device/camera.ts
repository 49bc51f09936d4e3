import { Problem } from '@feltbog/core/api/problem';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';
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

/**
 * Android's photo picker takes the position out of every photo. The older picker can leave it in for an app that may
 * read positions, and works without that permission too.
 */
async function openLibrary(limit: number) {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: limit,
    exif: true,
    legacy: isAndroid,
  });
}

export const pickPhotos: PickPhotos = async (source, limit) => {
  if (source === 'library') return toPicked((await openLibrary(limit)).assets);
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  return toPicked((await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })).assets);
};
