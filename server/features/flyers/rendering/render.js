import { fork } from "node:child_process";
import { refuseUpload } from "../../../platform/uploads.js";

const LIMITS = { milliseconds: 180_000, memoryBytes: 1.5 * 1024 ** 3 };

const inWorker = (upload, limits) =>
  new Promise((resolve, reject) => {
    const worker = fork(new URL("worker.js", import.meta.url), [JSON.stringify(limits)], {
      serialization: "advanced",
      execArgv: [],
      stdio: ["ignore", "ignore", "pipe", "ipc"],
      // It gets none of the server's secrets, and draws alike whatever fonts the machine has.
      env: { DISABLE_SYSTEM_FONTS_LOAD: "1" },
    });
    let complaints = "";
    worker.stderr.on("data", (text) => (complaints = (complaints + text).slice(-2000)));
    worker.on("error", reject);
    worker.on("message", ({ refusal, ...drawn }) => {
      if (refusal) reject(refuseUpload[refusal]());
      else resolve(drawn);
      worker.kill("SIGKILL");
    });
    worker.on("close", (code, signal) =>
      reject(
        signal ? refuseUpload.too_complex({ signal }) : new Error(`Drawing failed: ${complaints}`),
      ),
    );
    // A worker that dies before it has read the file is reported by "close".
    worker.send(upload, () => {});
  });

let queue = Promise.resolve();

/**
 * Draws `{bytes, isPdf}` as `{pages, thumbnail}`, one upload at a time. It uses a process, since a
 * thread would share the server's memory and take it down with any crash in native code.
 */
export function render(upload, limits) {
  const drawn = queue.then(() => inWorker(upload, { ...LIMITS, ...limits }));
  queue = drawn.then(
    () => {},
    () => {},
  );
  return drawn;
}
