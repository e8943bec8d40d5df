import pino from "pino";

// Database and mail errors carry rows and addresses in their other fields, so only these are kept.
const describeError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

export const createLog = (level, stream) =>
  pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    stream,
  );
