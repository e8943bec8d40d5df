import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { EXPO, EXPO_SETTINGS, root } from "../scripts/set-up.js";

/** An empty folder outside the checkout, removed when the test file ends. */
export function scratchFolder() {
  const folder = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), "retail-loyalty-")));
  process.on("exit", () => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Gives `{stdout, stderr}`, or rejects with them. */
export const execute = (program, args, { cwd = root, env } = {}) =>
  promisify(execFile)(program, args, { cwd, env: { ...process.env, ...env }, maxBuffer: 2 ** 26 });

export const filesIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((file) => fs.statSync(path.join(folder, file)).isFile());

/** What a fresh clone would hold if the checkout's changes were committed. */
export async function copyOfCheckout() {
  const copy = scratchFolder();
  const { stdout } = await execute("git", ["ls-files", "-zco", "--exclude-standard"]);
  for (const file of stdout.split("\0").filter(Boolean)) {
    if (fs.existsSync(path.join(root, file))) {
      fs.cpSync(path.join(root, file), path.join(copy, file));
    }
  }
  return copy;
}

export const RELEASE = { API_URL: "https://members.example.com", APP_ID: "jp.example.members" };

/** Runs Expo's command on the app in `checkout`. */
export const expo = (args, env, checkout = root) =>
  execute(process.execPath, [EXPO, ...args], {
    cwd: path.join(checkout, "app"),
    env: { ...EXPO_SETTINGS, EXPO_NO_DOTENV: "1", ...env },
  });
