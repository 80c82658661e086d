import { createObservableValue } from '../../utils/observableValue';

export const MAX_PHOTO_COUNT = 3;

const INITIAL_STATE = { photos: [], selectedIndex: 0, submission: null };

/**
 * Holds the photos on Confirm Photo, and the last submission's input for a retry. An input is
 * `{ photos }` or `{ text }`. A photo's file is deleted as soon as neither refers to it.
 */
export function createScanStore(deleteTemporaryFile) {
  const { getValue: getState, setValue, addListener } = createObservableValue(INITIAL_STATE);

  function updateState(changes) {
    const nextState = { ...getState(), ...changes };
    const retainedUris = collectPhotoUris(nextState);
    for (const uri of collectPhotoUris(getState())) {
      if (!retainedUris.has(uri)) {
        deleteTemporaryFile(uri);
      }
    }
    setValue(nextState);
  }

  /** Selects `photo`, which replaces the one at `index` or is appended. */
  function putPhoto(photo, index) {
    const photos = [...getState().photos];
    photos.splice(index, 1, photo);
    updateState({ photos, selectedIndex: index });
  }

  return {
    getState,
    addListener,

    resetState: () => updateState(INITIAL_STATE),

    addPhoto: (photo) => putPhoto(photo, getState().photos.length),

    replaceSelectedPhoto: (photo) => putPhoto(photo, getState().selectedIndex),

    editSelectedPhoto(edits) {
      const { photos, selectedIndex } = getState();
      putPhoto({ ...photos[selectedIndex], ...edits }, selectedIndex);
    },

    selectPhoto: (selectedIndex) => updateState({ selectedIndex }),

    removeSelectedPhoto() {
      const { photos, selectedIndex } = getState();
      updateState({
        photos: photos.filter((_, index) => index !== selectedIndex),
        selectedIndex: Math.max(0, selectedIndex - 1),
      });
    },

    clearPhotos: () => updateState({ photos: [], selectedIndex: 0 }),

    retainSubmission: (analysisId, input) => updateState({ submission: { analysisId, input } }),

    /** Submitted text stays retained, since its analysis can fail after Progress is closed. */
    releaseSubmittedPhotos(analysisId) {
      const { submission } = getState();
      if (submission?.analysisId === analysisId && submission.input.photos) {
        updateState({ submission: null });
      }
    },
  };
}

function collectPhotoUris({ photos, submission }) {
  return new Set([...photos, ...(submission?.input.photos ?? [])].map(({ uri }) => uri));
}
