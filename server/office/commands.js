import { Option } from "commander";
import { databaseOption, withContext } from "../platform/command.js";
import { inTransaction } from "../platform/database.js";
import { OperatorError, Refusal } from "../platform/errors.js";
import { audit } from "./audit.js";
import { ADD_STAFF, addStaff, generatePassword, ROLES } from "./staff.js";

async function add(ctx, email, role) {
  const password = generatePassword();
  try {
    const added = await inTransaction(ctx, async (ctx) => {
      const added = await addStaff(ctx, { email, role, password });
      await audit(ctx, null, { action: ADD_STAFF, target: added.email, detail: ROLES[role] });
      return added;
    });
    console.log(`Added ${added.email} as ${role}. Sign in at /office/ and change the password.`);
    console.log(`Password (shown only now): ${password}`);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new OperatorError(
      `Cannot add ${email}. ${error.details.cause ? "It is not an e-mail address." : error.messageIn("en")}`,
    );
  }
}

export function addStaffCommands(program) {
  program
    .command("staff")
    .description("manage back-office accounts")
    .command("add")
    .description("add a back-office account and print its password once")
    .argument("<email>")
    .addOption(
      new Option("--role <role>", "what it may do")
        .choices(Object.keys(ROLES))
        .makeOptionMandatory(),
    )
    .addOption(databaseOption())
    .action((email, options) => withContext(options, (ctx) => add(ctx, email, options.role)));
}
