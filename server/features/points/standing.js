/** A SQL expression for a member's Points object, as JSON. Both arguments are SQL. */
export const pointsSql = (userId, now) => `(select to_json(p) from points_of(${userId}, ${now}) p)`;

export const readPoints = ({ db, clock }, userId) =>
  db.one("select * from points_of($1, $2)", [userId, clock.now()]);
