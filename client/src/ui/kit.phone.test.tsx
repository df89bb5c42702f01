import { zodResolver } from "@hookform/resolvers/zod";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import { z } from "zod";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import {
  Button,
  DateField,
  FormDateField,
  FormSelectField,
  FormTextField,
  FormTimeField,
  goBack,
  Screen,
  useLeaveGuard,
} from ".";

const schema = z.object({
  name: z.string().min(1, "Enter a name"),
  day: z.string(),
  time: z.string(),
  species: z.string(),
});
const SPECIES = [
  { value: "dog", label: "Dog" },
  { value: "cat", label: "Cat" },
];
const onSave = jest.fn();

function Form() {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: "", day: "2026-03-08", time: "02:30", species: "dog" },
  });
  const leave = useLeaveGuard(formState.isDirty);
  const save = handleSubmit(async (values) => {
    await onSave(values);
    leave(() => goBack());
  });
  return (
    <Screen title="Form" back footer={<Button label="Save" onPress={save} />}>
      <FormTextField control={control} name="name" label="Name" />
      <FormDateField control={control} name="day" label="Day" max="2026-03-31" />
      <DateField label="End" value="2026-03-01" min="2026-03-10" onChange={() => {}} />
      <FormTimeField control={control} name="time" label="Time" />
      <FormSelectField control={control} name="species" label="Species" options={SPECIES} />
    </Screen>
  );
}

const press = (name: string) => act(async () => void fireEvent.press(screen.getByRole("button", { name })));

async function pickMoment(label: string, moment: Date) {
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  await press(label);
  if (Platform.OS === "android") {
    const options = open.mock.lastCall[0];
    await act(async () => options.onValueChange({}, moment));
    return options;
  }
  const options = screen.UNSAFE_getByProps({ display: "spinner" }).props;
  await act(async () => options.onValueChange({}, moment));
  await press("Done");
  return options;
}

beforeEach(async () => {
  onSave.mockClear();
  await signInOnDevice();
  renderScreen(Form);
});

test("the phone's own pickers fill the form with plain values, also in a zone that the app did not start in", async () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: "Pacific/Marquesas" }]);
  const there = (wallTime: string) => new Date(`${wallTime}-09:30`);
  fireEvent.changeText(screen.getByLabelText("Name"), "Biscuit");
  const dayPicker = await pickMoment("Day", there("2026-03-09T23:59"));
  const timePicker = await pickMoment("Time", there("2025-01-15T20:05"));
  if (Platform.OS === "ios") await press("Species");
  await act(async () => screen.UNSAFE_getByType(Picker).props.onValueChange("cat", 1));
  if (Platform.OS === "ios") await press("Done");
  await press("Save");

  expect(dayPicker).toMatchObject({ value: there("2026-03-08T12:00"), maximumDate: there("2026-03-31T23:59") });
  expect(timePicker.value).toEqual(there("2025-01-15T02:30"));
  expect(onSave).toHaveBeenCalledWith({ name: "Biscuit", day: "2026-03-09", time: "20:05", species: "cat" });
  await waitFor(() => expect(screen).toHavePathname("/"));
});

test("a picker opens on the nearest day that it allows, when the field's own is outside its limits", async () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: "UTC" }]);

  const { value } = await pickMoment("End", new Date("2026-03-11T12:00Z"));

  expect(value).toEqual(new Date("2026-03-10T00:00Z"));
});

test("a slow save closes its own form, and never a screen that was opened meanwhile", async () => {
  let endSave;
  onSave.mockReturnValueOnce(new Promise((resolve) => (endSave = resolve)));
  fireEvent.changeText(screen.getByLabelText("Name"), "Biscuit");
  await press("Save");
  act(() => router.push("/today"));

  await act(async () => endSave());
  expect(screen).toHavePathname("/today");

  await act(async () => router.back());
  await waitFor(() => expect(screen).toHavePathname("/"));
});

test("an error shows beside its field, and is part of what a screen reader says of it", async () => {
  await press("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter a name");
  expect(screen.getByHintText("Enter a name")).toBe(screen.getByLabelText("Name"));
  expect(onSave).not.toHaveBeenCalled();
});

test("leaving a changed form asks first", async () => {
  fireEvent.changeText(screen.getByLabelText("Name"), "Biscuit");

  await press("Back");
  await press("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Biscuit");

  await press("Back");
  await press("Discard");
  expect(screen).toHavePathname("/");
});
