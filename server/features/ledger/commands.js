import { grouped } from "../../office/index.js";
import { databaseOption, withContext } from "../../platform/command.js";
import { OperatorError } from "../../platform/errors.js";
import { referenceOf } from "./references.js";
import { verifyLedger } from "./verify.js";

function describe({ card_number, balance_yen, points, ledger_yen, ledger_points, ...more }) {
  const broken = more.broken_entry_id;
  return (
    `Card ${card_number} holds ¥${grouped(balance_yen)} and ${grouped(points)} points; ` +
    `its entries add up to ¥${grouped(ledger_yen)} and ${grouped(ledger_points)} points.` +
    (broken ? ` Entry ${referenceOf(broken)} does not follow from the one before it.` : "")
  );
}

export default function addLedgerCommands(program) {
  program
    .command("verify")
    .description("check every card's balance and points against its ledger")
    .addOption(databaseOption())
    .action(async (options) => {
      const { cards, entries, balance_yen, differing } = await withContext(options, verifyLedger);
      if (differing.length) {
        console.log(differing.map(describe).join("\n"));
        throw new OperatorError(
          `Cards that differ from their ledger: ${grouped(differing.length)} of ${grouped(cards)}.`,
        );
      }
      console.log(
        `All ${grouped(cards)} cards agree with their ${grouped(entries)} entries. ` +
          `The balance outstanding is ¥${grouped(balance_yen)}.`,
      );
    });
}
