import path from "node:path";
import { ensureDependencies, ensurePreview, root } from "./set-up.js";

ensureDependencies();
ensurePreview();

console.log("Starting the demo. Its data is kept in .data/demo.");
// The demo runs in this process, so that it gets the signals. Later flags win.
process.argv.splice(2, 0, "demo", "--database", path.join(root, ".data/demo"));
await import("../server/cli.js");
