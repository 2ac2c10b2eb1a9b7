import DaysOffSheet from "./DaysOffSheet";
import SettingsScreen from "./SettingsScreen";

export default { pages: { Settings: SettingsScreen }, sheets: { DaysOff: DaysOffSheet } };
