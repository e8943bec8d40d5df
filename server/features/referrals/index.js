export { noteCardLinked } from "./referrals.js";
