let guardCount = 0;

/** True while a form has unsaved edits or an upload is in progress. */
export const hasUnsavedWork = (): boolean => guardCount > 0;

/** Enables the browser's `beforeunload` prompt until the returned function is called. */
export function warnBeforeClose(): () => void {
  const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', preventUnload);
  guardCount += 1;
  return () => {
    removeEventListener('beforeunload', preventUnload);
    guardCount -= 1;
  };
}
