import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';

export const FONT_ASSETS = {
  Onest_400Regular,
  Onest_600SemiBold,
  Onest_700Bold,
};

const REGULAR = 'Onest_400Regular';
const SEMIBOLD = 'Onest_600SemiBold';
const BOLD = 'Onest_700Bold';

export const TEXT_STYLES = {
  hero: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  page: { fontFamily: BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: REGULAR, fontSize: 16 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
};
