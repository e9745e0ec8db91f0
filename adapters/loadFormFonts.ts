import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { FormFonts } from '@/types/forms';

async function readAsset(moduleId: number): Promise<Uint8Array> {
  const [asset] = await Asset.loadAsync(moduleId);
  return new File(asset.localUri ?? asset.uri).bytes();
}

export async function loadFormFonts(): Promise<FormFonts> {
  const [regular, bold] = await Promise.all([readAsset(Inter_400Regular), readAsset(Inter_700Bold)]);
  return { regular, bold };
}
