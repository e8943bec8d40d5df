export default [
  {
    name: "purge-sign-ins",
    cron: "23 * * * *",
    async run({ db, clock }) {
      await db.run("delete from magic_links where expires_at <= $1", [clock.now()]);
      await db.run("delete from sessions where expires_at <= $1", [clock.now()]);
    },
  },
];
