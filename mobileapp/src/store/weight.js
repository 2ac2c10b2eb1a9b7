import { saveWeight } from "../services/weight";
import { deleteManualWeight, readLatestWeights } from "../storage/weightEntries";
import { api } from "./api";

export const { useWeightsQuery, useSaveWeightMutation, useDeleteWeightMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      weights: build.query({
        query: (count) => (account) => readLatestWeights(account.database, count),
        providesTags: ["Weight"],
      }),
      saveWeight: build.mutation({
        query: (entry) => (account) => saveWeight(account, entry),
        invalidatesTags: ["Weight"],
      }),
      deleteWeight: build.mutation({
        query: (id) => (account) => deleteManualWeight(account.database, id),
        invalidatesTags: ["Weight"],
      }),
    }),
  });
