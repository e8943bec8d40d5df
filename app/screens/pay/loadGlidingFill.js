export const loadGlidingFill = async () => require("./GlidingFill").default;
