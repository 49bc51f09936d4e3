import { File } from 'expo-file-system';

export const openLocalFile = async (uri: string): Promise<Blob> => new File(uri);
