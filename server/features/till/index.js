export { issueTerminal, revokeTerminal } from "./terminals.js";
