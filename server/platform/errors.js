/** A failure that whoever ran the command can mend. The command prints only its message. */
export class OperatorError extends Error {}

/** An expected "no". It reaches the caller as `{error: {code, message, ...details}}`. */
export class Refusal extends Error {
  constructor(code, { status, en, ja }, details = {}) {
    super(code);
    this.code = code;
    this.status = status;
    this.details = details;
    this.wording = { en, ja };
  }

  messageIn(language) {
    const wording = this.wording[language];
    return typeof wording === "function" ? wording(this.details) : wording;
  }

  bodyIn(language) {
    return { error: { code: this.code, message: this.messageIn(language), ...this.details } };
  }
}

/**
 * Turns `{code: {status, en, ja}}` into `{code: (details) => Refusal}`. A wording is a string or a
 * function of the details. Routes list these makers in `config.refusals` for the API reference.
 */
export function defineRefusals(table) {
  return Object.fromEntries(
    Object.entries(table).map(([code, entry]) => [
      code,
      Object.assign((details) => new Refusal(code, entry, details), { code, status: entry.status }),
    ]),
  );
}

export const refuse = defineRefusals({
  invalid_request: {
    status: 400,
    en: ({ cause }) => `The request is not valid: ${cause}.`,
    ja: ({ cause }) => `リクエストの内容が正しくありません（${cause}）。`,
  },
  unauthorized: {
    status: 401,
    en: "Please sign in again.",
    ja: "もう一度ログインしてください。",
  },
  card_required: {
    status: 403,
    en: "Register your member card to use this.",
    ja: "ご利用には会員カードの登録が必要です。",
  },
  not_found: {
    status: 404,
    en: "We could not find that.",
    ja: "見つかりませんでした。",
  },
  request_conflict: {
    status: 409,
    en: "This request id has already been used for a different request.",
    ja: "このリクエストIDは、別の内容ですでに使われています。",
  },
  too_large: {
    status: 413,
    en: "That is too large to send.",
    ja: "データが大きすぎます。",
  },
  rate_limited: {
    status: 429,
    en: "Too many attempts. Please wait a few minutes and try again.",
    ja: "試行回数が多すぎます。しばらく待ってからお試しください。",
  },
  internal_error: {
    status: 500,
    en: "Something went wrong on our side. Please try again.",
    ja: "問題が発生しました。もう一度お試しください。",
  },
  unavailable: {
    status: 503,
    en: "The service is busy or unavailable. Please try again shortly.",
    ja: "ただいまご利用いただけません。少し待ってからお試しください。",
  },
});

/** Passes a row through, or refuses with 404 when there is none. */
export function found(row) {
  if (!row) throw refuse.not_found();
  return row;
}
