import { fileId, fileReply, sendFile } from "../../platform/files.js";
import { arrayOf, object, string, uuid } from "../../platform/schemas.js";
import { PDF_TYPE } from "../../platform/uploads.js";
import { checkFlyerFile, getFlyer } from "./flyers.js";
import { flyerFields } from "./schemas.js";

export default async function flyerRoutes(app) {
  const { ctx } = app;

  app.get(
    "/v1/flyers/:id",
    {
      config: { access: "guest" },
      schema: {
        summary: "A current flyer, with its pages",
        params: object({ id: uuid }),
        response: { 200: object({ ...flyerFields, store_name: string, pages: arrayOf(string) }) },
      },
    },
    ({ params }) => getFlyer(ctx, params.id),
  );

  app.get(
    "/v1/flyers/:id/files/:file_id",
    {
      config: { access: "guest" },
      schema: {
        summary: "A page, the thumbnail or the PDF of a current flyer",
        params: object({ id: uuid, file_id: fileId }),
        response: fileReply("image/webp", PDF_TYPE),
      },
    },
    async ({ params }, reply) => {
      await checkFlyerFile(ctx, params.id, params.file_id);
      // A cache may keep the file but has to ask each time, so that a withdrawal holds at once.
      return sendFile(reply, params.file_id, "public, no-cache");
    },
  );
}
