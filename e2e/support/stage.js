import assert from "node:assert/strict";
import { after, afterEach } from "node:test";
import { startServer } from "../../server/testing/servers.js";
import { launchBrowser, PASSWORD, PHONE, signIn } from "./browser.js";

/**
 * A demo server and a browser for one test file. After each test its pages close and its faults
 * clear, and the test fails if a page threw, broke its content policy or asked another host.
 */
export async function setStage({ browserArgs, ...serverOptions } = {}) {
  const [server, browser] = await Promise.all([
    startServer(serverOptions),
    launchBrowser(browserArgs),
  ]);
  const problems = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.api.put("/demo/faults", {});
    assert.deepEqual(problems.splice(0), []);
  });
  after(async () => {
    await browser.close();
    await server.close();
  });

  /** A blank page on a new phone. `options` override PHONE, such as `{locale: "ja-JP"}`. */
  async function newPage(options) {
    const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
    context.setDefaultTimeout(30_000);
    context.on("weberror", (thrown) => problems.push(thrown.error().stack));
    context.on("console", (message) => {
      if (/Content Security Policy/.test(message.text())) problems.push(message.text());
    });
    context.on("request", (request) => {
      const url = request.url();
      if (url.startsWith("http") && !url.startsWith(server.url)) problems.push(`asked for ${url}`);
    });
    return context.newPage();
  }

  /** A new member, made from `/demo/members` fields, signed in and on Home: `{page, member}`. */
  async function newShopper(fields, options) {
    const member = await server.api.member({ password: PASSWORD, ...fields });
    const page = await newPage(options);
    await signIn(page, member.user.email);
    return { page, member };
  }

  return { server, api: server.api, newPage, newShopper };
}
