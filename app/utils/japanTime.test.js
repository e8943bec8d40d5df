import { dateRange } from "./japanTime";

beforeAll(() => jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-01-06T00:00Z")));

test.each([
  [["2027-01-06", "2027-01-12"], "6 Jan – 12 Jan"],
  [["2026-12-27", "2027-01-12"], "27 Dec 2026 – 12 Jan 2027"],
  [["2027-12-27", "2028-01-12", "18:00"], "27 Dec 2027 – 12 Jan 2028, 18:00"],
  [["2026-12-31T15:00Z", "2027-01-12"], "1 Jan – 12 Jan"],
])("the range %j reads %s", (range, expected) => {
  expect(dateRange(...range)).toBe(expected);
});
