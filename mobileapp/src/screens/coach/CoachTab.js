import Page from "../../components/ui/Page";

export default function CoachTab() {
  return <Page kind="tab" title="Coach" />;
}
