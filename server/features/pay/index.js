export { hashPayCode } from "./digits.js";
