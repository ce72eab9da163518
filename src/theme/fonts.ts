import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fonts } from '.';

export const fontAssets = {
  [fonts.regular]: Figtree_400Regular,
  [fonts.semiBold]: Figtree_600SemiBold,
  [fonts.bold]: Figtree_700Bold,
  ...Ionicons.font,
};
