import { act, screen, userEvent } from "@testing-library/react-native";
import { renderScreen } from "@/testing/render-screen";
import { confirm, Dialog, Text } from "./index";

test("a question shows over a dialog that is open, and leaves it there", async () => {
  renderScreen(() => (
    <Dialog visible title="Photo" onClose={() => {}}>
      <Text>A sore paw</Text>
    </Dialog>
  ));
  let answer;
  act(() => void (answer = confirm({ title: "Delete this photo?", confirmLabel: "Delete" })));

  await userEvent.press(screen.getByRole("button", { name: "Delete" }));
  expect(await answer).toBe(true);
  expect(screen.queryByText("Delete this photo?")).toBeNull();
  expect(screen.getByText("A sore paw")).toBeVisible();
});
