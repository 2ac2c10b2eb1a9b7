import Page from "../../components/ui/Page";

export default function HabitsTab() {
  return <Page kind="tab" title="Habits" />;
}
