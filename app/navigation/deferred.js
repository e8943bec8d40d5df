/** A route's `load` for one of `gestureScreens`. A phone already runs a module only when it is used. */
export const deferred = (name) => () => require("./gestureScreens")[name];
