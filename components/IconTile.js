import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { radii, tones } from '../utils/theme';

export function IconTile({ icon, tone = 'primary' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
