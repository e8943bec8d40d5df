const TIME_LIMIT_MS = 10_000;

/** Posts pushes to the operator's relay. Returns the tokens that it calls dead, or throws. */
export async function postToRelay({ PUSH_RELAY_URL, PUSH_RELAY_TOKEN }, pushes) {
  const response = await fetch(PUSH_RELAY_URL, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      ...(PUSH_RELAY_TOKEN && { authorization: `Bearer ${PUSH_RELAY_TOKEN}` }),
    },
    body: JSON.stringify({ pushes }),
    redirect: "error",
    signal: AbortSignal.timeout(TIME_LIMIT_MS),
  });
  // The status alone accepts a batch: the body is optional.
  const answer = await response.json().catch(() => null);
  if (!response.ok) throw new Error(`the relay answered ${response.status}`);
  return Array.isArray(answer?.invalid_tokens) ? answer.invalid_tokens : [];
}
