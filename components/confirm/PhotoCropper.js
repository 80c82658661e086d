import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CropFrame } from './CropFrame';
import { CropEdgeHandle, CropHandle } from './CropHandle';
import { RotatedPhoto } from './RotatedPhoto';
import { t } from '../../i18n';
import { fitSize, rotateSize } from '../../utils/photoEdits';
import { sizes, spacing } from '../../utils/theme';

/** Shows `photo` as large as the available space allows, under its draggable crop. */
export function PhotoCropper({ photo, disabled, onCropChange }) {
  const [bounds, setBounds] = useState(null);

  function measureBounds({ nativeEvent: { layout } }) {
    setBounds({
      width: layout.width - sizes.touchTarget,
      height: layout.height - sizes.touchTarget,
    });
  }

  return (
    <View
      testID="photo-cropper"
      aria-hidden={disabled}
      onLayout={measureBounds}
      style={[styles.container, disabled && styles.disabled]}
    >
      {bounds && (
        <CropCanvas
          photo={photo}
          size={fitSize(rotateSize(photo.size, photo.rotation), bounds)}
          onCropChange={onCropChange}
        />
      )}
    </View>
  );
}

function CropCanvas({ photo, size, onCropChange }) {
  const { crop } = photo;
  const liveCrop = useSharedValue(crop);
  const dragProps = { liveCrop, size, onCropChange };

  useEffect(() => {
    liveCrop.set(crop);
  }, [crop, liveCrop]);

  return (
    <View style={styles.canvas}>
      <View>
        <RotatedPhoto photo={photo} size={size} label={t('scan.confirm.photo')} />
        <CropFrame {...dragProps} />
      </View>
      <CropEdgeHandle yEdge="top" crop={crop} {...dragProps} />
      <CropEdgeHandle xEdge="left" crop={crop} {...dragProps} />
      <CropEdgeHandle xEdge="right" crop={crop} {...dragProps} />
      <CropEdgeHandle yEdge="bottom" crop={crop} {...dragProps} />
      <CropHandle yEdge="top" xEdge="left" {...dragProps} />
      <CropHandle yEdge="top" xEdge="right" {...dragProps} />
      <CropHandle yEdge="bottom" xEdge="left" {...dragProps} />
      <CropHandle yEdge="bottom" xEdge="right" {...dragProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles out of the area of Android's back gesture.
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.md,
  },
  disabled: { opacity: 0.55, pointerEvents: 'none' },
  // The padding contains the handles, since a view receives no touches outside its parent.
  canvas: { position: 'absolute', padding: sizes.touchTarget / 2 },
});
