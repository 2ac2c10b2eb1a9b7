import DatePlot from "../../components/charts/DatePlot";
import Card from "../../components/ui/Card";
import { formatDate } from "../../rules/format";

const describe = ({ date, total }) => `${formatDate(date, "dayMonth")}, ${total}`;

export default function ScoreLineCard({ daily }) {
  const scored = daily.filter((day) => day.total !== null);
  return (
    <Card title={`Last ${daily.length} days`}>
      <DatePlot
        isJoined
        values={daily.map((day) => day.total)}
        low={0}
        high={100}
        ends={[formatDate(daily[0].date, "dayMonth"), "Today"]}
        color="brand"
        summary={`Score by day: ${scored.map(describe).join("; ")}`}
      />
    </Card>
  );
}
