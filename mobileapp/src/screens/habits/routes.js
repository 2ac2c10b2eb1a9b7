import ArchiveScreen from "./ArchiveScreen";
import HabitDetailScreen from "./HabitDetailScreen";
import HabitSheet from "./HabitSheet";

export default {
  pages: { HabitDetail: HabitDetailScreen, HabitArchive: ArchiveScreen },
  sheets: { Habit: HabitSheet },
};
