import { createContext, useContext, useEffect, useId } from 'react';

/** The Set of ids of the enclosing overlay's unsaved fields. It is null outside an overlay. */
export const UnsavedFieldIdsContext = createContext(null);

/** While `isUnsaved`, the enclosing overlay asks for confirmation before it is dismissed. */
export function useDismissalGuard(isUnsaved) {
  const unsavedFieldIds = useContext(UnsavedFieldIdsContext);
  const fieldId = useId();

  useEffect(() => {
    if (!isUnsaved || !unsavedFieldIds) return;
    unsavedFieldIds.add(fieldId);
    return () => {
      unsavedFieldIds.delete(fieldId);
    };
  }, [fieldId, isUnsaved, unsavedFieldIds]);
}
