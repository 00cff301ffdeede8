import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT_FAMILIES } from '@/constants/typography';

export const FONTS = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: require('@/content/generated/regular.ttf'),
  [FONT_FAMILIES.bold]: require('@/content/generated/bold.ttf'),
};
