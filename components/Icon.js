import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '../contexts/theme';

/** Decorative: the text or control beside it carries the meaning. */
export default function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
