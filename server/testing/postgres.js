import { execFileSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";

/** The folder that holds PostgreSQL's programs, from PATH or a usual place; else undefined. */
export function findPostgres() {
  const versioned = ["/usr/lib/postgresql", "/Applications/Postgres.app/Contents/Versions"]
    .filter((parent) => fs.existsSync(parent))
    .flatMap((parent) =>
      fs.readdirSync(parent).map((version) => path.join(parent, version, "bin")),
    );
  return [...versioned.reverse(), ...process.env.PATH.split(path.delimiter)].find((folder) =>
    ["initdb", "pg_ctl"].every((program) => fs.existsSync(path.join(folder, program))),
  );
}

export async function freePort() {
  const probe = net.createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  probe.close();
  return port;
}

/** PostgreSQL refuses to run as root, so root lends it an unprivileged user. */
function runAs() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

/** Starts a throwaway cluster on loopback, with `settings` such as `{fsync: "off"}`. */
export async function startPostgres(settings = {}) {
  const programs = findPostgres();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "retail-loyalty-postgres-"));
  const user = runAs();
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const data = path.join(folder, "data");
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), ["-D", data, ...args], { ...user, cwd: folder });

  const port = await freePort();
  run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  const all = {
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "",
    max_connections: 400,
  };
  fs.appendFileSync(
    path.join(data, "postgresql.conf"),
    Object.entries({ ...all, ...settings })
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(""),
  );
  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => run("pg_ctl", "-w", "-l", path.join(folder, "log"), "start"),
    stop: (mode = "fast") => run("pg_ctl", "-w", "-m", mode, "stop"),
    remove() {
      if (fs.existsSync(path.join(data, "postmaster.pid"))) cluster.stop("immediate");
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
  cluster.start();
  return cluster;
}
