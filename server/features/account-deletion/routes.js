import { noContent } from "../../platform/schemas.js";
import { deleteUser } from "../accounts/index.js";

export default async function accountDeletionRoutes(app) {
  app.delete(
    "/v1/me",
    {
      schema: {
        summary: "Delete the account. The card is unlinked and keeps its money and points",
        response: { 204: noContent },
      },
    },
    async ({ shopper }, reply) => {
      // The card's link and its live code follow by their foreign keys. Unlinking first would take
      // their locks in the opposite order to everyone else.
      await deleteUser(app.ctx, shopper.userId);
      return reply.code(204).send();
    },
  );
}
