// A thread of the worker, so that it runs even while the drawing never yields, and even if the
// server has gone.
import { workerData as limits } from "node:worker_threads";

const deadline = performance.now() + limits.milliseconds;

setInterval(() => {
  if (performance.now() > deadline || process.memoryUsage.rss() > limits.memoryBytes) {
    process.kill(process.pid, "SIGKILL");
  }
}, 50);
