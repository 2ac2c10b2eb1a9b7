import NightSheet from "./NightSheet";
import NightsScreen from "./NightsScreen";
import SleepSheet from "./SleepSheet";

export default {
  pages: { Nights: NightsScreen },
  sheets: { Night: NightSheet, Sleep: SleepSheet },
};
