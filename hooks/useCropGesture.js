import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { moveCrop, resizeCrop } from '../utils/cropGeometry';

/**
 * Drags `edges` of the shared value `liveCrop` on the UI thread, or all of it without `edges`.
 * `size` is the displayed photo's. `onCropChange` receives the crop when the drag ends.
 */
export function useCropGesture({ liveCrop, size, onCropChange, edges }) {
  const startCrop = useSharedValue(null);
  return Gesture.Pan()
    .withTestId(`crop-${edges?.join('-') ?? 'frame'}`)
    .minDistance(1)
    .onStart(() => {
      startCrop.set(liveCrop.get());
    })
    .onUpdate(({ translationX, translationY }) => {
      const offset = { x: translationX / size.width, y: translationY / size.height };
      const crop = startCrop.get();
      liveCrop.set(edges ? resizeCrop(crop, edges, offset) : moveCrop(crop, offset));
    })
    .onEnd(() => {
      scheduleOnRN(onCropChange, liveCrop.get());
    });
}
