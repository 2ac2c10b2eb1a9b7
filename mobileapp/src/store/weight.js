import { saveWeighing } from "../services/weight";
import { deleteManualWeight, readLatestWeights } from "../storage/weightEntries";
import { api } from "./api";

export const { useWeighingsQuery, useSaveWeighingMutation, useDeleteWeighingMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      weighings: build.query({
        query: (count) => (account) => readLatestWeights(account.database, count),
        providesTags: ["Weight"],
      }),
      saveWeighing: build.mutation({
        query: (entry) => (account) => saveWeighing(account, entry),
        invalidatesTags: ["Weight"],
      }),
      deleteWeighing: build.mutation({
        query: (id) => (account) => deleteManualWeight(account.database, id),
        invalidatesTags: ["Weight"],
      }),
    }),
  });
