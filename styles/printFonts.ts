import { MonaSans_400Regular as regular } from '@expo-google-fonts/mona-sans/400Regular';
import { MonaSans_600SemiBold as semibold } from '@expo-google-fonts/mona-sans/600SemiBold';
import { MonaSans_700Bold as bold } from '@expo-google-fonts/mona-sans/700Bold';

export const printFontSources = [
  { weight: 400, source: regular },
  { weight: 600, source: semibold },
  { weight: 700, source: bold },
] as const;
