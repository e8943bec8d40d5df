export { hashPayCode } from "./digits.js";
export { endLiveCode } from "./outcome.js";
