import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansSC_500Medium } from '@expo-google-fonts/noto-sans-sc/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import { fontFamilies } from '@/constants/typography';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.semibold]: Inter_600SemiBold,
    [fontFamilies.bold]: Inter_700Bold,
    [fontFamilies.extrabold]: Inter_800ExtraBold,
    [fontFamilies.hanzi]: NotoSansSC_500Medium,
    ...Ionicons.font,
  });
}
