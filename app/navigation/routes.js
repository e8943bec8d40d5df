import account from "../screens/account/routes";
import card from "../screens/card/routes";
import coupons from "../screens/coupons/routes";
import flyers from "../screens/flyers/routes";
import health from "../screens/health/routes";
import history from "../screens/history/routes";
import home from "../screens/home/routes";
import news from "../screens/news/routes";
import pay from "../screens/pay/routes";
import points from "../screens/points/routes";
import referral from "../screens/referral/routes";
import settings from "../screens/settings/routes";
import stores from "../screens/stores/routes";
import surveys from "../screens/surveys/routes";

/**
 * Every screen: `{name, path?, load, isTab?, needs?, title?, options?}`. `load` requires the screen
 * when it is first shown. `needs` is "account" or "card", which puts a prompt headed `title` in the
 * screen's place until it is met, or "nobody" for a screen that exists only while signed out.
 */
export const routes = [
  account,
  card,
  coupons,
  flyers,
  health,
  history,
  home,
  news,
  pay,
  points,
  referral,
  settings,
  stores,
  surveys,
].flat();

export const tabRoutes = routes.filter((route) => route.isTab);
export const stackRoutes = routes.filter((route) => !route.isTab);
