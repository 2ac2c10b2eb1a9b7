import Footprints from "lucide-react-native/icons/footprints";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Moon from "lucide-react-native/icons/moon";
import Utensils from "lucide-react-native/icons/utensils";

/** How each rhythm is shown. Its key is also the name of its colour in the theme. */
export const RHYTHM_LOOKS = {
  sleep: { title: "Sleep", subject: "Sleep timing", icon: Moon },
  meals: { title: "Meals", subject: "Meal timing", icon: Utensils },
  activity: { title: "Activity", subject: "Activity timing", icon: Footprints },
  hrv: { title: "HRV", subject: "Nightly HRV", icon: HeartPulse },
};
