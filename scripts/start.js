import path from "node:path";
import { ensureDependencies, ensurePreview, root } from "./set-up.js";

// npm passes a signal only to the shell between it and us, and Debian's dies without passing it on.
const shell = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === shell || !process.env.npm_command) return;
  clearInterval(watch);
  process.kill(process.pid, "SIGTERM");
}, 50).unref();

ensureDependencies();
ensurePreview();

console.log("Starting the demo. Its data is kept in .data/demo.");
// The demo runs in this process, so that it gets the signals. Later flags win.
process.argv.splice(2, 0, "demo", "--database", path.join(root, ".data/demo"));
await import("../server/cli.js");
