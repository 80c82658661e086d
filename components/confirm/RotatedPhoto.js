import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { rotateSize } from '../../utils/photoEdits';

/** Fills `size` with `photo` at its rotation. */
export function RotatedPhoto({ photo, size, label }) {
  const transform = [{ rotate: `${photo.rotation}deg` }];
  return (
    <View style={[styles.container, size]}>
      <Image
        source={{ uri: photo.uri }}
        // The default policy would keep a copy on disk after the photo is deleted.
        cachePolicy="none"
        accessible={Boolean(label)}
        accessibilityLabel={label}
        style={[rotateSize(size, photo.rotation), { transform }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
