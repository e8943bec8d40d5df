import assert from "node:assert";
import fc from "fast-check";
import { advance, OPENING, taskOf, viewOf } from "./machine";

const LIFE_MS = 300_000;

/** The machine with a server, a till, a clock and the phone's storage around it. */
function createWorld() {
  const world = { now: 0, skew: 0, codes: [], isFrozen: false, presence: "active", flight: null };
  const serverNow = () => world.now + world.skew;
  const isLive = (code) => !code.isEnded && !code.payment && serverNow() < code.expires_at;
  const endAll = () => world.codes.forEach((code) => (code.isEnded = true));
  const tillCode = () => world.codes.find((code) => code.wasShown && isLive(code));
  const request = () => JSON.stringify(taskOf(world.state));

  function check() {
    const { state } = world;
    if (viewOf(state) === "code") {
      const code = world.codes[state.code.id - 1];
      code.wasShown = true;
      assert(
        world.isUnlocked && world.presence === "active" && !state.isClosed,
        "shown while locked",
      );
      assert(world.now < code.issuedAt + LIFE_MS, "shown after its time");
      assert(!code.mustStayHidden, "shown again after it was taken away");
    }
    if (viewOf(state) === "receipt" && !state.isClosed && world.presence === "active") {
      world.codes[state.receipt.payment.id - 1].hadReceipt = true;
    }
    // Whatever has paid, or still could, is either on the phone's storage or has had its receipt.
    const unsettled = world.codes.filter(
      (code) => code.wasShown && !code.hadReceipt && (code.payment || isLive(code)),
    );
    assert(
      unsettled.every(({ id }) => id === world.savedId),
      "a receipt could be lost",
    );
    if (taskOf(state)?.name === "issue")
      assert(world.isUnlocked && !unsettled.length, "asked for too early");
  }

  function send(type, fields) {
    const [before, shown] = [request(), world.state.code];
    const isHiding = ["disconnected", "captured", "closed"].includes(type);
    if (shown && (isHiding || world.presence === "background")) {
      world.codes[shown.id - 1].mustStayHidden = true;
    }
    world.state = advance(world.state, { type, at: world.now, ...fields });
    if (world.state.isRestored) world.savedId = world.state.last?.id;
    if (request() !== before) world.flight = null;
    check();
  }

  function issue() {
    if (world.isFrozen) return ["frozen"];
    endAll();
    const id = world.codes.length + 1;
    const expires_at = serverNow() + LIFE_MS;
    world.codes.push({ id, expires_at, issuedAt: world.now, payment: null, declines: [] });
    return ["issued", { code: { id, expires_at, expires_in_ms: LIFE_MS }, askedAt: world.now }];
  }

  function outcome({ id }) {
    const code = world.codes[id - 1];
    const status = code.payment ? "used" : isLive(code) ? "issued" : "expired";
    return ["heard", { id, status, payment: code.payment, declines: [...code.declines] }];
  }

  const server = {
    restore: () => ["restored", { id: world.savedId }],
    issue,
    watch: outcome,
    check: outcome,
    end: (task) => ((world.codes[task.id - 1].isEnded = true), outcome(task)),
    explain: () => ["explained", { snapshot: { frozen: world.isFrozen, fetched_at: serverNow() } }],
  };

  const tap = (type, ...views) =>
    views.includes(viewOf(world.state)) && world.presence === "active" && send(type);

  function move(presence) {
    world.presence = presence;
    if (presence === "background") world.isUnlocked = false;
    send("moved", { presence });
  }

  function answer(outcome) {
    if (world.state.lock !== "asking") return;
    world.isUnlocked = outcome === "passed";
    send("answered", { outcome });
  }

  function wait(ms) {
    world.now += ms;
    send("ticked");
  }

  // A request is served in one step, and its reply arrives or is lost in another.
  const steps = {
    serve() {
      const task = taskOf(world.state);
      if (task) world.flight ??= server[task.name](task);
    },
    reply() {
      const reply = world.flight;
      world.flight = null;
      if (reply) send(...reply);
    },
    roundTrip: () => (steps.serve(), steps.reply()),
    loseReply() {
      const name = taskOf(world.state)?.name;
      if (!name || name === "restore") return;
      world.flight = null;
      send(name === "watch" ? "doubted" : "disconnected");
    },
    pay() {
      const code = tillCode();
      if (code) code.payment = { id: code.id };
    },
    decline: () => tillCode()?.declines.push({ balance_after_yen: 5 }),
    otherPhone: endAll,
    freeze: () => (endAll(), (world.isFrozen = true)),
    thaw: () => (world.isFrozen = false),
    serverClockJumps: () => (world.skew += LIFE_MS),
    second: () => wait(1000),
    minutes: () => wait(149_000),
    pass: () => answer("passed"),
    cancel: () => answer("cancelled"),
    active: () => move("active"),
    inactive: () => move("inactive"),
    background: () => move("background"),
    offline: () => send("disconnected"),
    online: () => send("reconnected"),
    screenshot: () => send("captured"),
    retry: () => tap("retried", "locked", "unreachable", "replaced", "frozen"),
    payAgain: () => world.state.isClosed || tap("paidAgain", "receipt"),
    close: () => send("closed"),
    /** Reopening and a restart are alike: nothing but the saved id is carried over. */
    open() {
      const state = { ...OPENING, presence: world.presence };
      Object.assign(world, { state, flight: null, isUnlocked: false });
    },
  };
  steps.open();
  return { world, steps };
}

const COMMON = ["roundTrip", "roundTrip", "pass", "active", "pay"];
const step = fc.oneof(
  fc.constantFrom(...COMMON),
  fc.constantFrom(...Object.keys(createWorld().steps)),
);

function play(names) {
  const { world, steps } = createWorld();
  const run = (...more) => more.forEach((name) => steps[name]());
  run(...names);
  return { world, run };
}

const TO_CODE = ["roundTrip", "pass", "roundTrip"];

test("in any order of events no stale code shows, and calm brings every receipt and a good code", () => {
  const seen = new Set();
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: "max" }), (names) => {
      const { world, run } = play(names);
      seen.add(viewOf(world.state));
      run("thaw", "active", ...(world.state.isClosed ? ["open"] : []));
      for (let turn = 0; turn < 7; turn++) run("retry", "payAgain", "pass", "roundTrip");

      expect(viewOf(world.state)).toBe("code");
      expect(world.codes.filter((code) => code.payment && !code.hadReceipt)).toEqual([]);
      run("pay", "roundTrip", "roundTrip");
      expect(world.state.receipt.payment.id).toBe(world.codes.length);
    }),
    { seed: 20_270_106, numRuns: 1000 },
  );
  expect([...seen].sort()).toEqual(
    ["code", "covered", "frozen", "locked", "receipt", "replaced", "unreachable", "waiting"].sort(),
  );
});

test("a payment in the code's last instant shows its receipt, not a new code", () => {
  const { world } = play([...TO_CODE, "minutes", "minutes", "second", "pay", "roundTrip"]);
  expect([viewOf(world.state), world.codes.length]).toEqual(["receipt", 1]);
});

test("a decline that the phone missed is told beside the next code, and only that one", () => {
  const { world, run } = play([...TO_CODE, "offline", "decline", "roundTrip", "roundTrip"]);
  expect([viewOf(world.state), Object.keys(world.state.notice)]).toEqual(["code", ["decline"]]);
  run("minutes", "minutes", "second", "roundTrip", "roundTrip");
  expect([viewOf(world.state), world.state.notice]).toEqual(["code", null]);
});

test("one lost reply keeps the code, and a second takes it away", () => {
  const { world, run } = play([...TO_CODE, "loseReply", "roundTrip", "loseReply"]);
  expect(viewOf(world.state)).toBe("code");
  run("loseReply");
  expect([viewOf(world.state), world.state.code]).toEqual(["unreachable", null]);
});
