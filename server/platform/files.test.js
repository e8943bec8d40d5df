import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { assertRefused } from "../testing/client.js";
import { startServer } from "../testing/servers.js";
import { pictureUrl, savePicture, storeFile } from "./files.js";

const { api, ctx, url, close } = await startServer();
after(close);

const plain = (width, height, background = "red") =>
  sharp({ create: { width, height, channels: 3, background } });

test("a picture is stored once, upright, small and without its metadata", async () => {
  const photo = await plain(4000, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const picture = await savePicture(ctx, photo);
  assert.deepEqual(await savePicture(ctx, photo), picture);

  const response = await fetch(url + picture.url);
  assert.equal(response.headers.get("content-type"), "image/webp");
  const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  assert.deepEqual([width, height, exif], [800, 1600, undefined]);
  const again = await api.with({ "if-none-match": response.headers.get("etag") }).get(picture.url);
  assert.equal(again.status, 304);
});

test("what is not a sound picture within the limits is refused by name", async () => {
  const png = await plain(900, 900).png().toBuffer();
  const refused = (bytes, code) => assert.rejects(savePicture(ctx, bytes), { code });
  await refused(Buffer.alloc(0), "unsupported_file");
  await refused(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), "unsupported_file");
  await refused(Buffer.from("%PDF-1.7\n"), "unsupported_file");
  await refused(png.subarray(0, png.length / 2), "broken_file");
  await refused(Buffer.concat([png, Buffer.alloc(30 * 1024 * 1024)]), "too_large");
  await refused(await plain(7100, 7100).jpeg().toBuffer(), "too_many_pixels");
});

test("a file that is not public has no picture address", async () => {
  const id = await storeFile(ctx, Buffer.from("private"), "image/webp");
  assertRefused(await api.get(pictureUrl(id)), 404, "not_found");
});

test("a file is purged once no foreign key points at it", async () => {
  const save = async (colour) => savePicture(ctx, await plain(8, 8, colour).png().toBuffer());
  const [used, orphan] = [await save("green"), await save("blue")];
  await ctx.db.run("create table posters (picture_id text references files)");
  await ctx.db.run("insert into posters values ($1)", [used.id]);
  await api.advance(2 * 86_400);
  assert.equal((await api.get(used.url)).status, 200);
  assertRefused(await api.get(orphan.url), 404, "not_found");
});
