import { zodResolver } from "@hookform/resolvers/zod";
import { parseDecimal, REFILL_ALERT_DAYS, stockLevel, unitOf, type Reminder } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useHousehold, useNow } from "@/reminders";
import { currentStore } from "@/store";
import { Button, Card, Dialog, ErrorState, FormSegmentedControl, FormTextField, Text, useAttempt } from "@/ui";
import { describeStock } from "../list/course-words";

const countSchema = z.object({
  quantity: z.string().transform((text, context) => {
    const parsed = parseDecimal(text);
    if ("value" in parsed) return parsed.value;
    context.addIssue({ code: "custom", message: parsed.problem });
    return z.NEVER;
  }),
  /** Empty for doses. */
  unit: z.string(),
});

function CountDialog({ reminder, onClose }: { reminder: Reminder; onClose(): void }): ReactElement {
  const { id, petId, regimen, stock } = reminder;
  const unit = unitOf(regimen);
  const { failure, attempt } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(countSchema),
    defaultValues: { quantity: "", unit: (stock?.unit && unit) || "" },
  });
  const save = (next: Reminder["stock"]): Promise<void> =>
    attempt(() => currentStore().save("reminders", { id, petId, stock: next }).then(onClose));
  const saveCount = handleSubmit((count) =>
    save({ quantity: count.quantity, unit: count.unit || null, countedAt: new Date().toISOString() }),
  );
  return (
    <Dialog visible title="How much is left now?" onClose={onClose}>
      <FormTextField
        control={control}
        name="quantity"
        label={unit ? "Amount left" : "Doses left"}
        inputMode="decimal"
      />
      {unit && (
        <FormSegmentedControl
          control={control}
          name="unit"
          label="Counted in"
          options={[
            { value: "", label: "doses" },
            { value: unit, label: unit },
          ]}
        />
      )}
      {failure && <ErrorState message={failure} />}
      <Button label="Save" onPress={saveCount} />
      {stock && <Button label="Stop counting stock" variant="ghost" onPress={() => save(null)} />}
    </Dialog>
  );
}

export function StockCard({ reminder }: { reminder: Reminder }): ReactElement {
  const now = useNow();
  const { data: household } = useHousehold();
  const [isCounting, setIsCounting] = useState(false);
  const level = household && stockLevel(reminder, household, now);
  return (
    <Card eyebrow="Stock">
      {level && (
        <Text variant="label" tone={level === "unknown" || level.isLow ? "warning" : "main"}>
          {describeStock(level, now)}
        </Text>
      )}
      <Text variant="caption">
        {reminder.stock
          ? "Each dose that is recorded as given comes off the count."
          : `Count what is left, and get an alert ${REFILL_ALERT_DAYS} days before it runs out.`}
      </Text>
      <Button
        label={reminder.stock ? "Refill or recount" : "Count the stock"}
        variant="outline"
        onPress={() => setIsCounting(true)}
      />
      {isCounting && <CountDialog reminder={reminder} onClose={() => setIsCounting(false)} />}
    </Card>
  );
}
