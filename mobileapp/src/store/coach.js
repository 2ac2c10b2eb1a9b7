import { giveConsent, loadConsent, loadThread, queueQuestion } from "../services/coach";
import { failPendingQuestions } from "../storage/chatMessages";
import { api } from "./api";

export const coachApi = api.injectEndpoints({
  endpoints: (build) => ({
    thread: build.query({
      query: (count) => (account) => loadThread(account, count),
      providesTags: ["Coach"],
    }),
    queueQuestion: build.mutation({
      query: (text) => (account) => queueQuestion(account, text),
      invalidatesTags: ["Coach"],
    }),
    giveUpPending: build.mutation({
      query: () => (account) => failPendingQuestions(account.database),
      invalidatesTags: ["Coach"],
    }),
    coachConsent: build.query({
      query: () => loadConsent,
      providesTags: ["Coach"],
    }),
    giveCoachConsent: build.mutation({
      query: () => giveConsent,
      invalidatesTags: ["Coach"],
    }),
  }),
});

export const {
  useThreadQuery,
  useQueueQuestionMutation,
  useGiveUpPendingMutation,
  useCoachConsentQuery,
  useGiveCoachConsentMutation,
} = coachApi;
