import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { logoPalette } from '../theme/palette';

interface AppLogoProps {
  size: number;
}

export default function AppLogo({ size }: AppLogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={logoPalette.background} />
        <Path
          d="M32 18h22l16 16v38a6 6 0 0 1-6 6H32a6 6 0 0 1-6-6V24a6 6 0 0 1 6-6z"
          fill={logoPalette.page}
        />
        <Path d="M54 18l16 16H60a6 6 0 0 1-6-6z" fill={logoPalette.corner} />
        <Path
          d="M24 36h17M53 47h19M24 56h23M59 66h13"
          stroke={logoPalette.background}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
