import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { expo, RELEASE, scratchFolder } from "../workbench.js";

const output = scratchFolder();

// What Gradle and Xcode run to bundle a release.
const bundleForRelease = (API_URL) =>
  expo(
    [
      ...["export:embed", "--platform", "android", "--dev", "false"],
      ...["--bundle-output", path.join(output, "bundle")],
    ],
    { API_URL },
  );

for (const [address, told] of [
  [undefined, "not set"],
  ["http://members.example.com", '"http://members.example.com"'],
  ["members.example.com", '"members.example.com"'],
]) {
  test(`a release build is refused when API_URL is ${told}`, () =>
    assert.rejects(bundleForRelease(address), ({ stderr }) => {
      assert.match(stderr, /A release build needs API_URL to be the server's HTTPS address/);
      return stderr.includes(`It is ${told}.`);
    }));
}

const configWith = async (env) =>
  JSON.parse((await expo(["config", "--type", "public", "--json"], env)).stdout);

test("a release build is given its HTTPS address", async () => {
  const { extra } = await configWith({ ...RELEASE, NODE_ENV: "production" });
  assert.equal(extra.apiUrl, RELEASE.API_URL);
});

test("a development build reaches a local demo over plain HTTP", async () => {
  const { extra, ios } = await configWith({ API_URL: undefined });
  assert.equal(extra.apiUrl, "http://localhost:3000");
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);

  const API_URL = "http://my-laptop.local:3000";
  assert.equal((await configWith({ API_URL })).extra.apiUrl, API_URL);
});
