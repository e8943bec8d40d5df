import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import { expo, RELEASE, scratchFolder } from "../workbench.js";

// Hermes's compiler ships for x86-64 only on Linux.
const hasHermes = process.platform !== "linux" || process.arch === "x64";

async function exported(...flags) {
  const folder = scratchFolder();
  const platforms = ["--platform", "ios", "--platform", "android"];
  await expo(["export", ...platforms, "--output-dir", folder, ...flags], RELEASE);
  const read = (file) => fs.readFileSync(path.join(folder, file));
  return { read, ...JSON.parse(read("metadata.json")).fileMetadata };
}

const mapped = await exported("--source-maps", "--no-bytecode");
// With no source map to move it to, Hermes keeps its debug table: the larger of its two outputs.
const compiled = hasHermes && (await exported());

const STAND_INS = [
  /^\/app\/(.*\.web|strings\/\w+StandIn)\.js$/,
  /^\/app\/(testing|__mocks__)\//,
  /node_modules\/(zxing-wasm|barcode-detector|react-native-web)\//,
];

for (const platform of ["ios", "android"]) {
  describe(`the ${platform} release bundle`, () => {
    const { bundle, assets } = mapped[platform];
    const { sources } = JSON.parse(mapped.read(`${bundle}.map`));

    test("holds the phone's own lock, keychain, health source, push and scanner", () => {
      for (const name of [
        "lock",
        "keychain",
        `healthSource.${platform}`,
        "pushGateway",
        "cameraSetUp",
      ]) {
        assert.ok(sources.includes(`/app/device/${name}.js`), name);
      }
    });

    test("holds no stand-in", () => {
      assert.deepEqual(
        sources.filter((source) => STAND_INS.some((pattern) => pattern.test(source))),
        [],
      );
      assert.deepEqual(
        assets.filter(({ ext }) => ext === "wasm"),
        [],
      );
    });

    test("is under 4.6 MB of Hermes bytecode", { skip: !hasHermes }, (t) => {
      const bytes = compiled.read(compiled[platform].bundle).length;
      t.diagnostic(`${bytes} bytes`);
      assert.ok(bytes < 4_600_000, `${bytes} bytes`);
    });

    test("has under 1.5 MB of assets", (t) => {
      const bytes = assets.reduce((sum, asset) => sum + mapped.read(asset.path).length, 0);
      t.diagnostic(`${bytes} bytes`);
      assert.ok(bytes < 1_500_000, `${bytes} bytes`);
    });
  });
}
