import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { useScanStore } from '../contexts/ScanContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { t } from '../i18n';
import { NO_EDITS } from '../utils/photoEdits';

/**
 * Adds a photo to the scan, then calls `onAdded`. With `isReplacement`, the photo replaces the
 * selected one.
 */
export function useAddPhoto(onAdded) {
  const { photos } = useServices();
  const scanStore = useScanStore();
  const navigation = useNavigation();
  const showToast = useShowToast();

  async function storePhoto({ source, acquireUri, isReplacement }) {
    const uri = await acquireUri();
    if (!uri) {
      return;
    }
    const size = await photos.readSize(uri).catch((error) => {
      photos.deleteTemporaryFile(uri);
      throw error;
    });
    if (!navigation.isFocused()) {
      // The user left the screen while the photo was being saved.
      photos.deleteTemporaryFile(uri);
      return;
    }
    const putPhoto = isReplacement ? scanStore.replaceSelectedPhoto : scanStore.addPhoto;
    putPhoto({ uri, source, size, ...NO_EDITS });
    onAdded?.();
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: storePhoto,
    onError: (_error, { source }) => showToast(t(`scan.photoFailures.${source}`)),
  });

  function startAdding(request) {
    if (!isPending) {
      mutate(request);
    }
  }

  return {
    addFromAlbum: ({ isReplacement } = {}) =>
      startAdding({ source: 'album', acquireUri: photos.pickPhoto, isReplacement }),
    addFromCamera: ({ capturePhoto, isReplacement }) =>
      startAdding({ source: 'camera', acquireUri: capturePhoto, isReplacement }),
    pendingSource: isPending ? variables.source : null,
  };
}
