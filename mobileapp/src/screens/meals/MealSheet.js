import Loaded from "../../components/ui/Loaded";
import Page from "../../components/ui/Page";
import { useMealDraftQuery } from "../../store/meals";
import MealForm from "./MealForm";

/** Adds a meal, or with `{ id }` edits or deletes one. */
export default function MealSheet({ route }) {
  const id = route.params?.id;
  const query = useMealDraftQuery(id);
  const title = id ? "Edit meal" : "Add meal";

  if (query.data) return <MealForm title={title} isSaved={Boolean(id)} {...query.data} />;
  return (
    <Page kind="sheet" title={title}>
      <Loaded query={query} />
    </Page>
  );
}
