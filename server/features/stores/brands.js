/** Adds or updates a brand. An inactive brand's stores are hidden from shoppers, and kept. */
export const saveBrand = ({ db }, { id, name, active = true }) =>
  db.one(
    `insert into brands (id, name, active) values ($1, $2, $3)
     on conflict (id) do update set name = excluded.name, active = excluded.active
     returning id, name, active`,
    [id, name, active],
  );

/** Every brand, the inactive ones too, in the order in which they are shown. */
export const allBrands = ({ db }) =>
  db.rows("select id, name, active, position from brands order by position");
