import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let count = 0;

/** Keeps the screen from sleeping, where the system allows, until the returned function is called. */
export function holdAwake() {
  const tag = `code-${++count}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => {
    held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
