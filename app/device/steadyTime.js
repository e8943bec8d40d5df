let last = { wall: Date.now(), uptime: performance.now() };
let elapsed = 0;

/**
 * Milliseconds that never run slow or backwards. The uptime stops while the phone sleeps and the
 * wall clock follows its owner's changes, so each step counts whichever has moved further.
 */
export function steadyNow() {
  const now = { wall: Date.now(), uptime: performance.now() };
  elapsed += Math.max(now.wall - last.wall, now.uptime - last.uptime, 0);
  last = now;
  return elapsed;
}
