import common from "../../strings/common";
import words from "../../strings/surveys";
import { dateAndTime } from "../../utils/japanTime";

/** "Closes 20 Jan, 23:59 · +10 points" */
export function surveyCaption({ closes_at, point_award }) {
  const closes = words.closes(dateAndTime(closes_at));
  return point_award > 0 ? `${closes} · +${common.pointCount(point_award)}` : closes;
}
