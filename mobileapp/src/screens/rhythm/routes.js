import RhythmScreen from "./RhythmScreen";
import StepHoursScreen from "./StepHoursScreen";
import StepsSheet from "./StepsSheet";
import WeightSheet from "./WeightSheet";

export default {
  pages: { Rhythm: RhythmScreen, StepHours: StepHoursScreen },
  sheets: { Steps: StepsSheet, Weight: WeightSheet },
};
