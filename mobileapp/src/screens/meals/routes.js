import MealSheet from "./MealSheet";

export default { pages: {}, sheets: { Meal: MealSheet } };
