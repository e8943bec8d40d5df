import { registerRootComponent } from "expo";
import App from "./App";
import { holdSplash } from "./device/splash";

holdSplash();
registerRootComponent(App);
