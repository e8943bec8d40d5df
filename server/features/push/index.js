export { cancelBroadcast, queueBroadcast, sendDueBroadcasts } from "./broadcasts.js";
export { deliverPushes } from "./delivery.js";
export { listSentPushes } from "./inbox.js";
export { inTurn, queuePushes } from "./queue.js";
