import { saveStepHour } from "../services/steps";
import { deleteManualSteps } from "../storage/stepBuckets";
import { api } from "./api";

export const { useSaveStepHourMutation, useDeleteStepHourMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    saveStepHour: build.mutation({
      query: (entry) => (account) => saveStepHour(account, entry),
      invalidatesTags: ["Scores"],
    }),
    deleteStepHour: build.mutation({
      query: (id) => (account) => deleteManualSteps(account.database, id),
      invalidatesTags: ["Scores"],
    }),
  }),
});
