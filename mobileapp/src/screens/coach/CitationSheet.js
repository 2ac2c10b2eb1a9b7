import ExternalLink from "lucide-react-native/icons/external-link";
import Badge from "../../components/ui/Badge";
import Card from "../../components/ui/Card";
import ListRow from "../../components/ui/ListRow";
import MedicalNotice from "../../components/ui/MedicalNotice";
import Page from "../../components/ui/Page";
import RowGroup from "../../components/ui/RowGroup";
import Text from "../../components/ui/Text";
import { toastProblem } from "../../components/ui/Toasts";
import { useDevice } from "../../context/DeviceContext";
import { findPaper } from "../../rules/evidence";

export default function CitationSheet({ route }) {
  const { links } = useDevice();
  const { title, authors, year, journal, design, summary, doi } = findPaper(route.params.id);
  const address = `doi.org/${doi}`;

  const openPaper = () =>
    links.open(`https://${address}`).catch(() => toastProblem("Couldn't open a browser"));

  return (
    <Page kind="sheet" title="Study">
      <Card>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text color="soft">
          {authors} · {year} · {journal}
        </Text>
      </Card>
      <Card title="What it found" aside={<Badge label={design} tone="brand" />}>
        <Text>{summary}</Text>
        <Text variant="caption" color="quiet">
          An AI model wrote this summary. Read the paper before you rely on it.
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          role="link"
          title="Read the paper"
          detail={address}
          icon={ExternalLink}
          onPress={openPaper}
        />
      </RowGroup>
      <MedicalNotice />
    </Page>
  );
}
