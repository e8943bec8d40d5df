import { tokenHashOf } from "../cards/index.js";
import { homeSchema, readHome } from "./home.js";

export default async function homeRoutes(app) {
  app.get(
    "/v1/home",
    {
      config: { readsSession: true },
      schema: { summary: "Everything on the home screen", response: { 200: homeSchema } },
    },
    (request) => readHome(app.ctx, tokenHashOf(request)),
  );
}
