import {
  END_OF_TIME,
  eraseMeal,
  loadMealDraft,
  loadMealPage,
  saveTypedMeal,
} from "../services/meals";
import { api } from "./api";

export const MEAL_WRITE_TAGS = ["Meals", "Scores"];

export const {
  useMealPagesInfiniteQuery,
  useMealDraftQuery,
  useSaveTypedMealMutation,
  useEraseMealMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    mealPages: build.infiniteQuery({
      query:
        ({ queryArg: today, pageParam: before }) =>
        (account) =>
          loadMealPage(account, today, before),
      infiniteQueryOptions: {
        initialPageParam: END_OF_TIME,
        getNextPageParam: (page) => page.nextBefore,
      },
      // Sleep decides when a waking day starts.
      providesTags: ["Meals", "Sleep"],
    }),
    // It has no tags: a sheet reads it once, and from then on holds its own draft.
    mealDraft: build.query({
      query: (id) => (account) => loadMealDraft(account, id),
    }),
    saveTypedMeal: build.mutation({
      query: (meal) => (account) => saveTypedMeal(account, meal),
      invalidatesTags: MEAL_WRITE_TAGS,
    }),
    eraseMeal: build.mutation({
      query: (id) => (account) => eraseMeal(account, id),
      invalidatesTags: MEAL_WRITE_TAGS,
    }),
  }),
});
