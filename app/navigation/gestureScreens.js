// One module, because Expo loads at start-up whatever two deferred modules share.
export { default as FlyerScreen } from "../screens/flyers/FlyerScreen";
export { default as MyStoresScreen } from "../screens/stores/MyStoresScreen";
export { default as GlidingFill } from "../screens/pay/GlidingFill";
