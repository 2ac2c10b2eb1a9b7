import Page from "../../components/ui/Page";

export default function MealsTab() {
  return <Page kind="tab" title="Meals" />;
}
