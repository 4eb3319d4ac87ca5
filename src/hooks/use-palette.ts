import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from '@/lib/palette';

export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
