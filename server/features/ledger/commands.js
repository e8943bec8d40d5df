import { databaseOption, withContext } from "../../platform/command.js";
import { OperatorError } from "../../platform/errors.js";
import { referenceOf } from "./references.js";
import { verifyLedger } from "./verify.js";

const count = (number) => number.toLocaleString("en");

function describe({ card_number, balance_yen, points, ledger_yen, ledger_points, ...more }) {
  const broken = more.broken_entry_id;
  return (
    `Card ${card_number} holds ¥${count(balance_yen)} and ${count(points)} points; ` +
    `its entries add up to ¥${count(ledger_yen)} and ${count(ledger_points)} points.` +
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
          `Cards that differ from their ledger: ${count(differing.length)} of ${count(cards)}.`,
        );
      }
      console.log(
        `All ${count(cards)} cards agree with their ${count(entries)} entries. ` +
          `The balance outstanding is ¥${count(balance_yen)}.`,
      );
    });
}
