import { configure } from "@testing-library/react-native";
import "./appState";

// Replies come from a real server, on a machine that may be busy.
configure({ asyncUtilTimeout: 15_000 });

// Those replies arrive on their own, so no act() can be around the updates that they cause.
const report = console.error;
console.error = (...parts) => /not wrapped in act/.test(parts[0]) || report(...parts);
