export const MAX_PHOTO_COUNT = 3;

/**
 * Holds the photos on Confirm Photo, and the last submission's input for a retry. An input is
 * `{ photos }` or `{ text }`. A photo's file is deleted as soon as neither refers to it.
 */
export function createScanStore(deleteTemporaryFile) {
  const listeners = new Set();
  let state = { photos: [], selectedIndex: 0, submission: null };

  function updateState(changes) {
    const previousUris = collectPhotoUris(state);
    state = { ...state, ...changes };
    const currentUris = collectPhotoUris(state);
    for (const uri of previousUris) {
      if (!currentUris.has(uri)) {
        deleteTemporaryFile(uri);
      }
    }
    listeners.forEach((listener) => listener());
  }

  /** Selects `photo`, which replaces the one at `index` or is appended. */
  function putPhoto(photo, index = state.photos.length) {
    const photos = [...state.photos];
    photos.splice(index, 1, photo);
    updateState({ photos, selectedIndex: index });
  }

  return {
    getState: () => state,

    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    addPhoto: (photo) => putPhoto(photo),

    replaceSelectedPhoto: (photo) => putPhoto(photo, state.selectedIndex),

    editSelectedPhoto: (edits) =>
      putPhoto({ ...state.photos[state.selectedIndex], ...edits }, state.selectedIndex),

    selectPhoto: (selectedIndex) => updateState({ selectedIndex }),

    removeSelectedPhoto: () =>
      updateState({
        photos: state.photos.filter((_, index) => index !== state.selectedIndex),
        selectedIndex: Math.max(0, state.selectedIndex - 1),
      }),

    clearPhotos: () => updateState({ photos: [], selectedIndex: 0 }),

    retainSubmission: (analysisId, input) => updateState({ submission: { analysisId, input } }),

    /** Submitted text stays retained, since its analysis can fail after Progress is closed. */
    releaseSubmittedPhotos(analysisId) {
      if (state.submission?.analysisId === analysisId && state.submission.input.photos) {
        updateState({ submission: null });
      }
    },
  };
}

function collectPhotoUris({ photos, submission }) {
  return new Set([...photos, ...(submission?.input.photos ?? [])].map(({ uri }) => uri));
}
