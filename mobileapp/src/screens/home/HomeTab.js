import Page from "../../components/ui/Page";

export default function HomeTab() {
  return <Page kind="tab" title="Home" />;
}
