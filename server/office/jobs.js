export default [
  {
    name: "purge-staff-sessions",
    cron: "29 * * * *",
    run: ({ db, clock }) =>
      db.run("delete from staff_sessions where expires_at <= $1", [clock.now()]),
  },
];
