import common from "../../strings/common";
import words from "../../strings/surveys";
import { dateAndTime } from "../../utils/japanTime";

/** What it earns, over when it closes. */
export function surveyCaption({ closes_at, point_award }) {
  const closes = words.closes(dateAndTime(closes_at));
  return point_award > 0 ? `+${common.pointCount(point_award)}\n${closes}` : closes;
}
