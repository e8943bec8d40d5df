import { useRef, useState } from "react";
import { postExchange } from "../../api/points";
import { randomId } from "../../device/randomId";
import { useWrite } from "../../hooks/useWrite";

const termsOf = ({ reward, app_points, exchange_rate }) =>
  reward ? { reward_id: reward.id, point_cost: app_points } : { app_points, exchange_rate };

/**
 * One exchange from proposal to result. An `offer` is a quote, or `{reward, app_points}`. The same
 * terms keep their request id until they succeed, even across a closed sheet, because an attempt
 * whose reply was lost may have gone through.
 */
export function useExchange() {
  const [offer, propose] = useState(null);
  const [isDone, setDone] = useState(false);
  const requestIds = useRef({});

  const { run, isBusy, error, clearError } = useWrite(async () => {
    const terms = termsOf(offer);
    const key = JSON.stringify(terms);
    await postExchange({ request_id: (requestIds.current[key] ??= randomId()), ...terms });
    delete requestIds.current[key];
    setDone(true);
  });

  function close() {
    propose(null);
    setDone(false);
    clearError();
  }

  return { offer, propose, confirm: run, close, isBusy, isDone, error };
}
