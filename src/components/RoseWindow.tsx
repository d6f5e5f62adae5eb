import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { brand } from '@/theme';
import { roseWindow } from '@/theme/roseWindow';

const RING_WIDTH = 5;

interface RoseWindowProps {
  size: number;
  /** Draws the mark in this one color, as a watermark. */
  tint?: string;
  opacity?: number;
}

export function RoseWindow({ size, tint, opacity }: RoseWindowProps) {
  return (
    <View aria-hidden style={{ opacity }}>
      <Svg width={size} height={size} viewBox={roseWindow.viewBox}>
        {tint ? (
          <Circle
            r={roseWindow.radius - RING_WIDTH / 2}
            fill="none"
            stroke={tint}
            strokeWidth={RING_WIDTH}
          />
        ) : (
          <Circle r={roseWindow.radius} fill={brand.markGround} />
        )}
        {roseWindow.paneAngles.map((angle, index) => (
          <Path
            key={angle}
            d={roseWindow.panePath}
            transform={`rotate(${angle})`}
            fill={tint ?? (index % 2 === 0 ? brand.markRose : brand.markViolet)}
          />
        ))}
        {roseWindow.roundelAngles.map((angle) => (
          <Circle
            key={angle}
            cy={-roseWindow.roundelDistance}
            r={roseWindow.roundelRadius}
            transform={`rotate(${angle})`}
            fill={tint ?? brand.markSky}
          />
        ))}
        <Circle r={roseWindow.centerRadius} fill={tint ?? brand.markGold} />
      </Svg>
    </View>
  );
}
