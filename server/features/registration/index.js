export { readAccountCounts, readCounts, releaseAccount, releaseNumber } from "./failures.js";
export { freezeCard, linkCard, unlinkCard } from "./links.js";
