import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { getTapePath } from './tapePath';

const WIDTH = 44;
const HEIGHT = 26;

/** Hangs from the middle of its parent's top edge. */
export function TapeStrip({ color }: { color: string }): ReactNode {
  return (
    <View aria-hidden style={styles.anchor}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={getTapePath(0, 0, WIDTH, HEIGHT)} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center' },
});
