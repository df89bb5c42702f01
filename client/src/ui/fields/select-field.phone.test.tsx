import { Picker } from "@react-native-picker/picker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SelectField } from "./select-field";

const field = { label: "Species", options: [{ value: "dog", label: "Dog" }], onChange() {} };
const onAndroid = Platform.OS === "android" ? test : test.skip;

onAndroid("a dropdown's error is read out with its label, since the library drops a hint", () => {
  render(<SelectField {...field} value={null} error="Choose a species" />);

  expect(screen.UNSAFE_getByType(Picker).props.accessibilityLabel).toBe("Species. Choose a species");
});

onAndroid("a dropdown is made anew at its first choice, which takes the place of Choose", () => {
  render(<SelectField {...field} value={null} />);
  const before = screen.UNSAFE_getByType(Picker).instance;

  screen.rerender(<SelectField {...field} value="dog" />);

  expect(screen.UNSAFE_getByType(Picker).instance === before).toBe(false);
});
