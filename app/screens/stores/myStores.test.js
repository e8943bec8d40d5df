import "react-native-gesture-handler/jestSetup";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeNotifications } from "expo-notifications";
import { launch, launchSignedIn, press, withDemo } from "../../testing/phone";

const demo = withDemo();

async function save(id) {
  await launch(`stores/${id}`);
  fireEvent(await screen.findByLabelText("Save as my store"), "valueChange", true);
}

test("push permission is asked once the first store is saved, and not again", async () => {
  fakeNotifications.answer = false;
  await launchSignedIn(demo, { card: {} });
  await demo.api.put("/demo/faults", { fail: "error", path: "/v1/my-stores" });
  await save("pet-kobe");
  await screen.findByText("My stores did not change");
  expect(fakeNotifications.prompts).toBe(0);

  await demo.api.put("/demo/faults", {});
  for (const id of ["pet-kobe", "pet-toyosu"]) {
    await save(id);
    await screen.findByText(/You earned/);
    await waitFor(() => expect(fakeNotifications.prompts).toBe(1));
  }
});

test("saved stores are grouped by brand and move with the buttons", async () => {
  const { api } = await launchSignedIn(demo, { card: {} });
  const shown = () => screen.getAllByText(/^すみれ/).map(({ props }) => props.children);
  for (const id of ["pet-kobe", "drugstore-nara", "pet-toyosu"])
    await api.put(`/v1/my-stores/${id}`);
  await press("My stores");
  await press("Move すみれペット 豊洲店 up");
  await screen.findByRole("button", { name: "Move すみれペット 神戸店 up", disabled: false });
  expect(shown()).toEqual([
    "すみれドラッグ",
    "すみれドラッグ 奈良店",
    "すみれペット",
    "すみれペット 豊洲店",
    "すみれペット 神戸店",
  ]);
});
