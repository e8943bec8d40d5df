/** The tags that now keep the screen awake. */
export const fakeWakeLocks = new Set();

export const activateKeepAwakeAsync = async (tag) => void fakeWakeLocks.add(tag);

export const deactivateKeepAwake = async (tag) => void fakeWakeLocks.delete(tag);
