import Fastify from "fastify";
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from "prom-client";

const BUCKETS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

function measureRequests(app, registers) {
  const durations = new Histogram({
    name: "http_request_duration_seconds",
    help: "Replies by route pattern and status",
    labelNames: ["method", "route", "status"],
    buckets: BUCKETS,
    registers,
  });
  app.addHook("onResponse", (request, reply, done) => {
    const route = request.routeOptions.url ?? "unknown";
    const labels = { method: request.method, route, status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

function measureInstance({ ctx, scheduler }, registers) {
  new Gauge({
    name: "database_connections",
    help: "The pool's busy and idle connections, and the statements waiting for one",
    labelNames: ["state"],
    registers,
    collect() {
      for (const [state, count] of Object.entries(ctx.db.load())) this.set({ state }, count);
    },
  });
  new Counter({
    name: "job_failures_total",
    help: "Runs of each job that failed on this instance",
    labelNames: ["name"],
    registers,
    collect() {
      this.reset();
      for (const [name, count] of scheduler.failures()) this.inc({ name }, count);
    },
  });
}

/** Measures `app`, and returns a second server, for a private address, that answers /metrics. */
export function createMetricsServer(app) {
  const register = new Registry();
  collectDefaultMetrics({ register });
  measureRequests(app, [register]);
  measureInstance(app, [register]);
  return Fastify({ forceCloseConnections: true }).get("/metrics", async (request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
}
