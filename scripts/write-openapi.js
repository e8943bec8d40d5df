import fs from "node:fs";
import { describeApi } from "../server/openapi.js";

const file = new URL("../docs/openapi.json", import.meta.url);
fs.writeFileSync(file, `${JSON.stringify(await describeApi(), null, 2)}\n`);
