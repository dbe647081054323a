import { MonaSans_400Regular as regular } from '@expo-google-fonts/mona-sans/400Regular';
import { MonaSans_500Medium as medium } from '@expo-google-fonts/mona-sans/500Medium';
import { MonaSans_600SemiBold as semibold } from '@expo-google-fonts/mona-sans/600SemiBold';
import { MonaSans_700Bold as bold } from '@expo-google-fonts/mona-sans/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { fontFamily } from './typography';

export const fontSources = {
  [fontFamily.regular]: regular,
  [fontFamily.medium]: medium,
  [fontFamily.semibold]: semibold,
  [fontFamily.bold]: bold,
  ...Feather.font,
};
