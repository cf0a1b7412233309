import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { ZenKakuGothicNew_500Medium } from '@expo-google-fonts/zen-kaku-gothic-new/500Medium';
import { ZenKakuGothicNew_700Bold } from '@expo-google-fonts/zen-kaku-gothic-new/700Bold';

export const fontAssets = {
  ...MaterialCommunityIcons.font,
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  ZenKakuGothicNew_500Medium,
  ZenKakuGothicNew_700Bold,
};
