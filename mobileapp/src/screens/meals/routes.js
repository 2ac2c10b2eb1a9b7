import MealSheet from "./MealSheet";
import ImportSheet from "./import/ImportSheet";

export default { pages: {}, sheets: { Meal: MealSheet, Import: ImportSheet } };
