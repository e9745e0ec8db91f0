import { readFileSync } from 'node:fs';

import type { FormFonts } from '@/types/forms';

export function loadFormFonts(): FormFonts {
  return {
    regular: readFileSync(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')),
    bold: readFileSync(require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
  };
}
