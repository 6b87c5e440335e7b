import Svg, { Path } from 'react-native-svg';
import { WREN_MARK_PATH } from '../constants/wrenMark';
import { useTheme } from '../contexts/theme';

export default function WrenMark({ size, color = 'accent' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={WREN_MARK_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
