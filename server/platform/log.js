import pino from "pino";

// Values that a message may repeat: quoted input, addresses, card numbers, codes and tokens.
const VALUES = /(?<=: )"[^]*"|[^\s"'<(]+@[\w-]+\.[\w.-]+|\d{12,}|\b(?=[\w-]*\d)[\w-]{32,}/g;

const hideValues = (text) => String(text).slice(0, 500).replace(VALUES, "[hidden]");

// Database and mail errors carry rows and addresses in their other fields, so only these are kept.
const describeError = ({ name, code, message = "", stack = "" }) => ({
  type: name,
  code,
  message: hideValues(message),
  stack: stack.match(/^ +at .*/gm)?.join("\n"),
});

export const createLog = (level, stream) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError, msg: hideValues },
    },
    stream,
  );
