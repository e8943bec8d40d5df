import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, test } from "node:test";
import iconv from "iconv-lite";
import { startServer } from "../../testing/servers.js";
import { workbookOf } from "../../testing/workbook.js";
import { hashCardSecrets } from "../ledger/index.js";
import { cityOf, prefectureCode } from "./addresses.js";
import { checkFile } from "./importer.js";

const { ctx, close } = await startServer();
after(close);

async function check(kind, file, fillIns) {
  const { batches, problems } = await checkFile(ctx, kind, Buffer.from(file), fillIns);
  return { records: batches.flat(), problems: problems.map(({ row, cause }) => `${row} ${cause}`) };
}

const CARDS = "card_number,pin,stripe_code,balance_yen,points\n";

test("a store reads the same however its file was saved", async () => {
  const store = {
    id: "X1",
    brand_id: "pet",
    name: "ﾍﾟｯﾄの森, 四日市",
    address: "四日市市安島1-1",
    prefecture_code: 24,
    city: "四日市市",
    lat: 34.9668,
    lng: 136.6186,
    hours: "",
    code_pay_accepted: false,
  };
  const english = `ID,Brand,Name,Prefecture,Address,Latitude,Longitude,code_pay_accepted\nX1,pet,"${store.name}",Mie,${store.address},34.9668,136.6186,FALSE\n`;
  const japanese = [
    ["店舗一覧"],
    [],
    [
      "備考",
      "経度",
      "緯度",
      "住所",
      "都道府県",
      "店舗名（必須）",
      "ブランド",
      "店舗コード",
      "コード決済",
    ],
    [
      "新店",
      "１３６．６１８６",
      34.9668,
      store.address,
      "三重",
      store.name,
      "ＰＥＴ",
      "Ｘ１",
      "不可",
    ],
    [null, null, null, null, null, null, null, "X2", null],
  ];
  const tabbed = japanese.map((cells) => cells.join("\t")).join("\r\n");
  const files = [
    english,
    `\uFEFF${english}`,
    iconv.encode(english, "shift_jis"),
    tabbed,
    iconv.encode(tabbed, "shift_jis"),
    iconv.encode(tabbed, "utf-16"),
    workbookOf(japanese),
  ];
  for (const file of files)
    assert.deepEqual(await check("stores", file), { records: [store], problems: [] });
});

test("a prefecture comes from its cell, then the address, then the flag", async () => {
  const file = `name,prefecture,address,lat,lng
A,01,札幌市中央区北1条,43.06,141.35
B,,〒600-8216 京都府京都市下京区,34.98,135.75
C,,高松市番町1,34.34,134.04
D,近畿,大阪市北区,34.7,135.5`;
  const { records, problems } = await check("stores", file, { brand: "pet", prefecture: "37" });
  assert.deepEqual(
    records.map((store) => [store.prefecture_code, store.city]),
    [
      [1, "札幌市"],
      [26, "京都市"],
      [37, "高松市"],
    ],
  );
  assert.deepEqual(problems, ["5 unknown_prefecture"]);
  assert.deepEqual(
    [
      "東京",
      "東京都",
      "Tōkyō",
      "１３",
      "JP-13",
      "131016",
      "京都",
      "Kyoto",
      "Gifu",
      "北海道",
      "48",
      "0",
    ].map(prefectureCode),
    [13, 13, 13, 13, 13, 13, 26, 26, 21, 1, undefined, undefined],
  );
});

test("a city is found in awkward addresses", () => {
  for (const [city, rest] of [
    ["市川市", "市川1"],
    ["廿日市市", "宮島町"],
    ["大和郡山市", "北郡山町"],
    ["郡山市", "田村町"],
    ["余市郡余市町", "黒川町"],
    ["西八代郡市川三郷町", "市川大門"],
    ["杵島郡大町町", "福母"],
    ["新宿区", "市谷本村町"],
    ["東村山市", "本町"],
    ["十日町市", "本町"],
    ["北九州市", "小倉北区"],
    ["八丈町", "大賀郷"],
  ]) {
    assert.equal(cityOf(city + rest), city);
  }
  assert.equal(cityOf("1-1 Marunouchi"), undefined);
});

test("bad stores are listed by their row in the file", async () => {
  const file = `Our stores

brand,name,address,lat,lng
pet,Swapped,東京都港区1,139.7,35.6
pet,Abroad,東京都港区2,51.5,-0.1

florist,Unknown,東京都港区3,35.6,139.7
pet,Nowhere,港区4,35.6,139.7
pet,Twice,東京都港区5,35.6,139.7
pet,Twice,東京都港区５,35.7,139.7
pet,Good,東京都港区6,35.6,139.7
pet,Good,東京都港区6,35.6,139.7`;
  const { records, problems } = await check("stores", file);
  assert.deepEqual(
    records.map((store) => store.name),
    ["Good"],
  );
  assert.deepEqual(problems, [
    "4 swapped",
    "5 outside_japan",
    "7 unknown_brand",
    "8 no_prefecture",
    "9 conflict",
    "10 conflict",
  ]);
});

test("a card reads the same however it was typed", async () => {
  const card = {
    card_number: "0029123456789012",
    pin: "0042",
    stripe_code: "AB-1",
    balance_yen: 12_480,
    points: 1260,
  };
  for (const file of [
    `${CARDS}0029123456789012,0042,AB-1,12480,1260`,
    `${CARDS}="0029123456789012",'0042, AB-1 ,"¥12,480",1260.00`,
    "ポイント,残高（円）,磁気コード,暗証番号,カード番号\n１，２６０,１２４８０円,ＡＢ－１,００４２,００２９ー１２３４　５６７８‐９０１２",
    workbookOf([CARDS.trim().split(","), ["0029 1234 5678 9012", 42, "AB-1", 12_480, 1260]]),
  ]) {
    assert.deepEqual(await check("cards", file), {
      records: [hashCardSecrets(ctx, card)],
      problems: [],
    });
  }
});

test("cards that a spreadsheet has damaged are refused", async () => {
  const rows = {
    "2.90012E+15,1234,AB-1,0,0": "rounded",
    "29123456789012,1234,AB-1,0,0": "digits",
    "2900123456789001,42,AB-1,0,0": "digits",
    "2900123456789002,1234,AB-1,12,480,100": "shifted",
    "2900123456789003,1234,AB-1,12.480,0": "whole_number",
    "2900123456789004,1234,AB-1,-5,0": "whole_number",
    "2900123456789005,1234,AB-1,,0": "blank",
    "2900123456789006,1234,AB,0,0": "stripe_code",
  };
  assert.deepEqual(await check("cards", CARDS + Object.keys(rows).join("\n")), {
    records: [],
    problems: Object.values(rows).map((cause, n) => `${n + 2} ${cause}`),
  });
  const numeric = workbookOf([CARDS.trim().split(","), [2900123456789010, 1234, "AB-1", 0, 0]]);
  assert.deepEqual((await check("cards", numeric)).problems, ["2 rounded"]);
  const zeroed = Array.from({ length: 8 }, (_, n) => `29001234567890${n}0,1234,AB-1,0,0`);
  assert.deepEqual(
    (await check("cards", CARDS + zeroed.join("\n"))).problems,
    zeroed.map((_, n) => `${n + 2} rounded`),
  );
});

test("a file that cannot be read says why", async () => {
  const bomb = workbookOf([[randomBytes(1024 * 1024).toString("hex")]]);
  bomb.writeUInt32LE(600 * 1024 * 1024, bomb.lastIndexOf("PK\x01\x02") + 24);
  for (const [file, code] of [
    ["card_number,pin,stripe_code\n", "missing_columns"],
    [`pin,${CARDS}`, "doubled_column"],
    [`${CARDS}1,2,3,4,5\n"1,2,3,4,5\n`, "broken_quotes"],
    ["%PDF-1.7\n", "not_a_sheet"],
    [workbookOf([["a"]]).subarray(0, 200), "not_a_sheet"],
    [bomb, "sheet_too_large"],
    [Buffer.alloc(50 * 1024 * 1024 + 1), "sheet_too_large"],
    [CARDS + ",,,,\n".repeat(1_000_001), "sheet_too_large"],
  ]) {
    await assert.rejects(check("cards", file), { code });
  }
});
