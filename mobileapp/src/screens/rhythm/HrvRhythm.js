import HealthOffer from "../../components/HealthOffer";
import DatePlot from "../../components/charts/DatePlot";
import Card from "../../components/ui/Card";
import Figure from "../../components/ui/Figure";
import { useDevice } from "../../context/DeviceContext";
import { formatDate } from "../../rules/format";
import { mean } from "../../rules/statistics";
import FormulaCard from "./FormulaCard";
import RecordList from "./RecordList";
import { chartSummary } from "./chartSummary";

const SCALE_STEP_MS = 10;

const hrvText = (hrv) => `${Math.round(hrv)} ms`;
const heartRateText = (heartRate) => `${Math.round(heartRate)} bpm`;

function scaleAround(values) {
  const steps = values.filter(Boolean).map((value) => Math.floor(value / SCALE_STEP_MS));
  return {
    low: Math.min(...steps) * SCALE_STEP_MS,
    high: (Math.max(...steps) + 1) * SCALE_STEP_MS,
  };
}

function rowsOf({ hrv, heartRate }) {
  if (!hrv && !heartRate) return [];
  const facts = [heartRate && `${heartRateText(heartRate)} asleep`];
  return [{ value: hrv ? hrvText(hrv) : "No HRV", facts }];
}

export default function HrvRhythm({ scores, days, laterDays }) {
  const { health } = useDevice();
  const means = days.map((day) => day.hrv);
  const heartRates = days.map((day) => day.heartRate).filter(Boolean);
  const summary = chartSummary("HRV", days, ({ hrv }) => hrv && hrvText(hrv));

  return (
    <>
      <FormulaCard
        rhythm="hrv"
        scores={scores}
        measured="Your nightly HRV"
        needs="nights with heart rate variability (HRV) readings"
      />
      {(summary || heartRates.length > 0) && (
        <Card title="Heart rate variability">
          {summary && (
            <DatePlot
              values={means}
              {...scaleAround(means)}
              ends={[days[0], days.at(-1)].map(({ date }) => formatDate(date, "dayMonth"))}
              color="hrv"
              summary={summary}
            />
          )}
          <Figure label="Measure" value={`${health.hrvMeasure}, in ms`} />
          {heartRates.length > 0 && (
            <Figure label="Sleeping heart rate" value={heartRateText(mean(heartRates))} />
          )}
        </Card>
      )}
      <RecordList
        days={days}
        laterDays={laterDays}
        rowsOf={rowsOf}
        whenEmpty={`HRV readings (${health.hrvMeasure}) come from a watch or ring that you wear asleep, through ${health.name}.`}
      />
      <HealthOffer />
    </>
  );
}
