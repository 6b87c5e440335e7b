import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/theme';

export default function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.divider }} />;
}
