import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { createClient } from "./client.js";

const CLI = fileURLToPath(new URL("../cli.js", import.meta.url));

/** `program` is what stands before the arguments; by default this checkout's `retail-loyalty`. */
function launch(args, { env, cwd, program = [process.execPath, CLI] } = {}) {
  const child = spawn(program[0], [...program.slice(1), ...args], {
    cwd,
    env: { ...process.env, DATABASE_URL: "", ...env },
  });
  const run = { child, output: "", ended: once(child, "close").then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (run.output += text));
  }
  return run;
}

/** Runs `retail-loyalty ...args` to its end and returns `{code, output}`. */
export async function runCommand(args, options) {
  const run = launch(args, options);
  return { code: await run.ended, output: run.output };
}

/** Starts `demo` or `serve` as a process on a free port. `stop(signal)` gives its exit code. */
export async function spawnServer([command, ...flags], options) {
  const run = launch([command, "--port", "0", ...flags], options);
  const url = await new Promise((resolve, reject) => {
    run.child.stdout.on("data", function watch() {
      const address = /listening at (http:[^"]+)"/.exec(run.output)?.[1];
      if (!address) return;
      run.child.stdout.off("data", watch);
      resolve(address);
    });
    run.ended.then(() => reject(new Error(`The server did not start:\n${run.output}`)));
  });
  return {
    url,
    pid: run.child.pid,
    api: createClient(url),
    output: () => run.output,
    stop(signal = "SIGTERM") {
      run.child.kill(signal);
      return run.ended;
    },
  };
}
