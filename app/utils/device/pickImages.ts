import {launchImageLibraryAsync} from 'expo-image-picker';

/** The system's picker needs no permission. */
export async function pickImages(limit: number): Promise<string[]> {
  const {assets} = await launchImageLibraryAsync({mediaTypes: 'images', allowsMultipleSelection: limit > 1, selectionLimit: limit});
  return assets?.map(({uri}) => uri) ?? [];
}
