import Page from "../../components/ui/Page";

export default function ClockTab() {
  return <Page kind="tab" title="Clock" />;
}
