import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';
import { fontFamilies } from './tokens';

export const fontAssets: Record<string, FontSource> = {
  [fontFamilies.medium]: require('../../assets/fonts/Manrope-Medium.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Manrope-Bold.ttf'),
  [fontFamilies.extraBold]: require('../../assets/fonts/Manrope-ExtraBold.ttf'),
  ...MaterialCommunityIcons.font,
};
