// Rows travel in PostgreSQL's own text form, which these settings make the same on every server.
export const PORTABLE_TEXT = `set local datestyle = 'ISO'; set local timezone = 'UTC';
  set local extra_float_digits = 1; set local bytea_output = 'hex';
  set local idle_in_transaction_session_timeout = 0; set local statement_timeout = 0`;

/** Every table but the list of migrations: `{name, columns, writable, largest_value}`, as SQL. */
export const listTables = (db) =>
  db.rows(`
    select quote_ident(relname) as name,
           string_agg(quote_ident(attname), ', ' order by attnum) as columns,
           string_agg(quote_ident(attname), ', ' order by attnum)
             filter (where attgenerated = '') as writable,
           case when pg_relation_size(nullif(reltoastrelid, 0)) > 0
                then 'greatest(' || string_agg(format('pg_column_size(%I)', attname), ', ') || ')'
           end as largest_value
      from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0 and not attisdropped
     where relkind = 'r' and relname <> 'migrations'
       and relnamespace = (select oid from pg_namespace where nspname = current_schema())
     group by relname, reltoastrelid order by relname`);
