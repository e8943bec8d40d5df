import { useEffect, useEffectEvent, useState } from "react";
import { postCard } from "../api/card";
import { adoptCard } from "./session";
import { useCard } from "./useCard";
import { useRegistrationLock } from "./useRegistrationLock";
import { useWrite } from "./useWrite";

/**
 * Registers `{card_number, pin}` with `submit`, and calls `onLinked` once Home's figures and the
 * member card are on the phone. After a try that got no answer, `retry` sends it again.
 * `otherCard` is the snapshot of a card that the account turns out to have already.
 */
export function useRegistration(onLinked) {
  const { snapshot } = useCard();
  const [lock, noteLock] = useRegistrationLock();
  const [unanswered, setUnanswered] = useState(null);
  const [isLinked, setLinked] = useState(false);

  const send = useWrite(async (guess) => {
    try {
      await postCard(guess);
      setLinked(true);
    } catch (error) {
      setUnanswered(error.status < 500 ? null : guess);
      if (error.code === "locked") noteLock(error.details);
      throw error;
    }
  });

  // A reply can be lost after the work is done; Home's refresh then shows the card by itself.
  const didArrive =
    unanswered && snapshot?.card_number_masked.endsWith(unanswered.card_number.slice(-4));
  if (didArrive && !isLinked && !send.isBusy) setLinked(true);

  const finish = useEffectEvent(onLinked);
  useEffect(() => {
    if (isLinked) adoptCard().then(() => finish());
  }, [isLinked]);

  const isBusy = send.isBusy || isLinked;
  const error = isBusy || send.error?.code === "locked" ? undefined : send.error;
  return {
    lock,
    leaveLock: () => noteLock(null),
    otherCard: isBusy ? null : snapshot,
    isBusy,
    error,
    clearError: send.clearError,
    submit: send.run,
    retry: error && unanswered ? () => send.run(unanswered) : null,
  };
}
