import Button from "../../components/ui/Button";
import Page from "../../components/ui/Page";
import Pair from "../../components/ui/Pair";
import PickerField from "../../components/ui/PickerField";
import ProblemText from "../../components/ui/ProblemText";
import TextField from "../../components/ui/TextField";

/** Draws a useAmountForm. `amountField` and `timeField` are props for those two fields. */
export default function AmountPage({ title, form, amountField, rangeText, timeField, children }) {
  const footer = (
    <>
      <ProblemText>{form.refusal}</ProblemText>
      <Button label="Save" busy={form.isBusy} onPress={form.save} />
    </>
  );

  return (
    <Page kind="sheet" title={title} footer={footer}>
      <TextField
        value={form.text}
        onChangeText={(text) => form.edit({ text })}
        problem={form.isUnreadable && rangeText}
        {...amountField}
      />
      <Pair narrowest={150}>
        <PickerField
          label="Date"
          mode="date"
          value={form.date}
          onChange={(date) => form.edit({ date })}
        />
        <PickerField
          label="Time"
          mode="time"
          value={form.clock}
          onChange={(clock) => form.edit({ clock })}
          {...timeField}
        />
      </Pair>
      {children}
    </Page>
  );
}
