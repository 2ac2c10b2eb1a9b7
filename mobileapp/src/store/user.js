import { presentTime } from "../services/present";
import { readUser, updateUser } from "../storage/users";
import { api } from "./api";

export const {
  useUserQuery,
  useUpdateUserMutation,
  useAcceptNoticeMutation,
  useFinishOnboardingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    user: build.query({
      query: () => (account) => readUser(account.database),
      providesTags: ["User"],
    }),
    updateUser: build.mutation({
      query: (changes) => (account) => updateUser(account.database, changes),
      invalidatesTags: ["User"],
    }),
    acceptNotice: build.mutation({
      query: () => (account) =>
        updateUser(account.database, { disclaimerAcceptedAt: presentTime(account.device) }),
      invalidatesTags: ["User"],
    }),
    finishOnboarding: build.mutation({
      query: () => (account) =>
        updateUser(account.database, { onboardedAt: presentTime(account.device) }),
      invalidatesTags: ["User"],
    }),
  }),
});
