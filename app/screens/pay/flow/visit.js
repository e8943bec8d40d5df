import { askOwner } from "../../../device/lock";
import { watchConnection } from "../../../device/network";
import { presence } from "../../../device/presence";
import { steadyNow } from "../../../device/steadyTime";
import { savedValue } from "../../../device/storage";
import { advance, OPENING, taskOf } from "./machine";
import { TASKS } from "./tasks";

const savedId = savedValue("card", "pay code id");

/** Keeps at most one piece of work going: `keep(wish, work)` replaces it when the wish differs. */
function createSlot(send) {
  let current;
  let controller;
  return function keep(wish, work) {
    if (JSON.stringify(wish) === current) return;
    current = JSON.stringify(wish);
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    if (wish) work(wish, (event) => signal.aborted || send(event), signal);
  };
}

const prompt = async (wish, send, signal) =>
  send({ type: "answered", outcome: await askOwner(signal) });

// A closed visit may still be ending its code. The next one takes over whatever it has learnt.
let previous;

/**
 * Runs the machine against the phone and the server, and returns `{send, close}`. `onState` hears
 * each state until the close. `onLateReceipt` is called if the code turns out to have paid just
 * before it.
 */
export function startVisit({ onState, onLateReceipt }) {
  const inherited = previous?.stop();
  let state = { ...OPENING, presence: presence.get() };
  let timer;
  let idOnPhone;
  const keepTask = createSlot(send);
  const keepPrompt = createSlot(send);

  async function restore(task, report) {
    const id = (idOnPhone = (await savedId.read()) ?? undefined);
    // The saved id goes with the card, so a match also proves that the receipt is this shopper's.
    const isInherited = id && inherited?.last?.id === id;
    report({ type: "restored", id, payment: isInherited && inherited.receipt?.payment });
  }

  function send(event) {
    const before = state;
    state = advance(state, { ...event, at: steadyNow() });

    if (state.isRestored && state.last?.id !== idOnPhone) {
      idOnPhone = state.last?.id;
      if (idOnPhone) savedId.write(idOnPhone);
      else savedId.remove();
    }
    const task = taskOf(state);
    keepTask(task, { ...TASKS, restore }[task?.name]);
    keepPrompt(state.lock === "asking", prompt);

    clearTimeout(timer);
    if (state.code) {
      const toNextSecond = Math.ceil((state.code.endsAt - state.now) % 1000) || 1000;
      timer = setTimeout(() => send({ type: "ticked" }), toNextSecond);
    }

    if (!before.isClosed) onState(state);
    else if (state.receipt && !before.receipt) onLateReceipt();
  }

  const subscriptions = [
    presence.subscribe((next) => send({ type: "moved", presence: next })),
    watchConnection((isConnected) => send({ type: isConnected ? "reconnected" : "disconnected" })),
  ];

  function close() {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    send({ type: "closed" });
  }

  previous = {
    stop() {
      close();
      keepTask(null);
      return state;
    },
  };
  send({ type: "ticked" });
  return { send: (type) => state.isClosed || send({ type }), close };
}
