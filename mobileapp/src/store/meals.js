import {
  END_OF_TIME,
  deleteMealAndPhoto,
  loadMealDraft,
  loadMealPage,
  saveMeal,
} from "../services/meals";
import { api } from "./api";

export const MEAL_WRITE_TAGS = ["Meals", "Scores"];

export const {
  useMealPagesInfiniteQuery,
  useMealDraftQuery,
  useSaveMealMutation,
  useDeleteMealMutation,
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
    saveMeal: build.mutation({
      query: (meal) => (account) => saveMeal(account, meal),
      invalidatesTags: MEAL_WRITE_TAGS,
    }),
    deleteMeal: build.mutation({
      query: (id) => (account) => deleteMealAndPhoto(account, id),
      invalidatesTags: MEAL_WRITE_TAGS,
    }),
  }),
});
